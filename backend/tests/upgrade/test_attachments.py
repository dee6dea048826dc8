from tests.support.database import fetch_all
from waijai.models.report import Report


def test_earlier_reports_keep_no_attachment():
    assert {len(report.attachment_ids) for report in fetch_all(Report)} == {0}
