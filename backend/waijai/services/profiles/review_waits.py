"""How long recent submissions waited for their approval."""

from datetime import timedelta
from math import ceil
from statistics import median

from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.helper_submission import HelperSubmission

SAMPLE_WINDOW = timedelta(days=30)
MAX_SAMPLE_COUNT = 50
MIN_SAMPLE_COUNT = 3


def compute_typical_wait_hours() -> int | None:
    """Return the median, rounded up, or None if there are too few recent approvals."""
    approvals = db.session.execute(
        select(HelperSubmission.submitted_at, HelperSubmission.decided_at)
        .filter_by(status="approved")
        .where(HelperSubmission.decided_at > get_current_time() - SAMPLE_WINDOW)
        .order_by(HelperSubmission.decided_at.desc())
        .limit(MAX_SAMPLE_COUNT)
    ).all()
    if len(approvals) < MIN_SAMPLE_COUNT:
        return None
    waits = [approval.decided_at - approval.submitted_at for approval in approvals]
    return max(1, ceil(median(wait / timedelta(hours=1) for wait in waits)))
