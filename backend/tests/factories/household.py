"""Guide entries and references, and the request bodies that create them."""

from datetime import timedelta
from uuid import uuid4

from tests.factories.pairs import create_hire, save_record
from tests.support.database import update_record
from waijai.clock import get_bangkok_date, get_current_time
from waijai.models.guide_entry import GuideEntry
from waijai.models.reference import Reference

CHILD_BODY = {"name": "Leo", "ageYears": 6, "allergies": "Peanuts", "text": "Nap at 13:00"}
NOTE_BODY = {"topic": "pets", "text": "Feed the cat"}
CONTACT_BODY = {"name": "Emma", "phoneNumber": "+66 80 000 0001", "text": "Mother"}


def create_guide_entry(hire, **values):
    defaults = {"kind": "child", "name": "Leo", "age_years": 6, "allergies": "Peanuts"}
    return save_record(GuideEntry(hire_id=hire.id, family_id=hire.family_id, **defaults | values))


def create_worked_hire(chat, day_count=30):
    """An active hire that was accepted and started `day_count` days ago."""
    started_at = get_current_time() - timedelta(days=day_count)
    hire = create_hire(chat, started_at=started_at)
    update_record(hire.offer, start_date=get_bangkok_date(started_at))
    return hire


def create_reference(hire, author_id, **values):
    """A published reference."""
    defaults = {
        "subject_id": hire.get_other_user_id(author_id),
        "rating": 5,
        "worked_day_count": 30,
        "text": "Kind and punctual",
        "published_at": get_current_time() - timedelta(minutes=1),
    }
    values = defaults | values
    originals = {"original_text": values["text"], "original_reply": values.get("reply", "")}
    return save_record(Reference(hire_id=hire.id, author_id=author_id, **originals | values))


def build_reference_body(**values):
    return {"id": str(uuid4()), "rating": 5, "text": "Kind and punctual"} | values
