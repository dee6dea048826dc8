"""The last days of Champa's log about Leo, up to the current time."""

from datetime import datetime, time, timedelta
from typing import Any

from sqlalchemy import select

from dev.accounts import get_sample_user_id
from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date, get_current_time
from waijai.extensions import db
from waijai.models.guide_entry import GuideEntry
from waijai.models.log_entry import LogEntry

DAY_COUNT = 4
NAP_DURATION = timedelta(minutes=95)
ENTRIES_BY_TIME: dict[time, dict[str, Any]] = {
    time(7, 56): {"kind": "arrival", "child_id": None},
    time(9, 40): {"kind": "play", "detail": "outside"},
    time(11, 45): {"kind": "meal", "detail": "ate_all"},
    time(12, 20): {"kind": "nappy", "detail": "wet"},
    time(12, 40): {"kind": "nap"},
    time(15, 10): {
        "kind": "note",
        "note": "ມື້ນີ້ຍ່າງເອງໄດ້ສາມກ້າວ.",
        "note_translations": {"en": "He took three steps by himself today."},
    },
    time(17, 2): {"kind": "departure", "child_id": None},
}


def seed_day_logs() -> None:
    statement = select(GuideEntry).filter_by(family_id=get_sample_user_id("emma"), name="Leo")
    child = db.session.scalars(statement).one()
    defaults = {
        "hire_id": child.hire_id,
        "author_id": get_sample_user_id("champa"),
        "child_id": child.id,
        "version": 1,
    }
    for day_index in range(DAY_COUNT):
        day = get_bangkok_date() - timedelta(days=day_index)
        for clock_time, values in ENTRIES_BY_TIME.items():
            start = datetime.combine(day, clock_time, BANGKOK_TIME_ZONE)
            entry = LogEntry(occurred_at=start, **defaults | values)
            if entry.kind == "nap" and start + NAP_DURATION < get_current_time():
                entry.ended_at = start + NAP_DURATION
            if start < get_current_time():
                db.session.add(entry)
