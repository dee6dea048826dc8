from datetime import timedelta
from uuid import uuid4

from tests.factories.pairs import save_record
from waijai.clock import get_current_time
from waijai.models.interview import Interview

INTERVIEW_TIME = get_current_time().replace(microsecond=0) + timedelta(days=2)
ACCEPTANCE_BODY = {"scheduledAt": INTERVIEW_TIME.isoformat()}


def create_interview(chat, **values):
    """By default the family's proposal of INTERVIEW_TIME."""
    defaults = {
        "proposer_id": chat.family_id,
        "mode": "video",
        "proposed_times": [INTERVIEW_TIME],
        "expires_at": INTERVIEW_TIME,
    }
    return save_record(Interview(chat_id=chat.id, **defaults | values))


def build_interview_body(**values):
    return {
        "id": str(uuid4()),
        "mode": "video",
        "proposedTimes": [INTERVIEW_TIME.isoformat()],
    } | values
