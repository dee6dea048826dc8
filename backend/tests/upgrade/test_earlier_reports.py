"""A report that release 1.0.0 stored gets the effects that a new one has."""

from dev.accounts import get_sample_user_id
from tests.support.database import fetch_all
from tests.upgrade.conftest import upgrade_release_rows
from waijai.models.block import Block
from waijai.models.interview import Interview
from waijai.models.offer import Offer
from waijai.models.report import Report

# The helper of each chat with an open offer or a confirmed interview reports its family.
REPORT_SCRIPT = """
    UPDATE public.interviews SET expires_at = now() + interval '1 day';
    INSERT INTO public.reports (
        id, reporter_id, target_user_id, reason, details, details_translations, evidence,
        is_hiding_target, status, created_at
    )
    SELECT gen_random_uuid(), helper_id, family_id, 'fraud', '', '{}', '[]', true, 'open', now()
    FROM public.chats WHERE id IN (
        SELECT chat_id FROM public.offers WHERE status = 'sent'
        UNION SELECT chat_id FROM public.interviews WHERE status = 'scheduled'
    );
"""


def test_report_keeps_the_targets_name():
    reports = fetch_all(Report, target_user_id=get_sample_user_id("victor"), is_hiding_target=True)

    assert {report.target_name for report in reports} == {"Victor"}


def test_block_keeps_the_blocked_users_name():
    assert [block.blocked_name for block in fetch_all(Block)] == ["Victor"]


def test_offer_of_a_pair_without_a_report_stays_open():
    assert len(fetch_all(Offer, status="sent")) == 1


def test_open_offer_of_a_reported_pair_is_withdrawn(app):
    upgrade_release_rows(app, REPORT_SCRIPT)

    assert len(fetch_all(Offer, status="withdrawn")) == 1


def test_only_the_interview_of_a_reported_pair_is_cancelled(app):
    upgrade_release_rows(app, REPORT_SCRIPT)

    assert sorted(item.status for item in fetch_all(Interview)) == ["cancelled", "proposed"]
