from datetime import datetime

from tests.factories.interviews import create_interview
from tests.factories.messages import create_text_message
from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory
from waijai.clock import BANGKOK_TIME_ZONE


def parse_time(text):
    """Parse `text` as a Bangkok date or time."""
    return datetime.fromisoformat(text).replace(tzinfo=BANGKOK_TIME_ZONE)


def start_chat(family, time_text):
    """Create a chat with a new helper, whose first message is sent at `time_text`."""
    chat = create_chat(family, HelperFactory())
    create_text_message(chat, family.id, sent_at=parse_time(time_text))
    return chat


def schedule_interview(chat, time_text, status="scheduled"):
    return create_interview(chat, status=status, scheduled_at=parse_time(time_text))
