"""Emma's negotiation with Mali, and her hire of Champa with a week of tasks."""

from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import select

from dev.seed.chats import get_sample_chat
from waijai.clock import BANGKOK_TIME_ZONE, get_bangkok_date, get_current_time
from waijai.employment.dates import add_months
from waijai.enums import MessageKind, TaskCategory
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.task import Task, TaskCompletion
from waijai.services.hires.hire_terms import append_terms

HIRE_MONTH_COUNT = 4
REPLY_DELAY = timedelta(minutes=8)
# Today's tasks that are due before this time are done, at whatever hour the seed runs.
COMPLETED_UNTIL = time(10)


def seed_hires() -> None:
    today, now = get_bangkok_date(), get_current_time()
    next_month = (today.replace(day=1) + timedelta(days=32)).replace(day=1)
    _create_negotiation(get_sample_chat("mali"), now - 2 * REPLY_DELAY, next_month, 14_000, 15_000)

    chat = get_sample_chat("champa")
    start_date = add_months(today.replace(day=15), -HIRE_MONTH_COUNT)
    sent_at = datetime.combine(start_date - timedelta(days=5), time(10), BANGKOK_TIME_ZONE)
    offer = _create_negotiation(chat, sent_at, start_date, 15_000, 16_000)
    offer.status = "accepted"
    hire = Hire(
        chat_id=chat.id,
        family_id=chat.family_id,
        helper_id=chat.helper_id,
        offer=offer,
        started_at=offer.created_at + REPLY_DELAY,
    )
    db.session.add(hire)
    db.session.flush()
    append_terms(hire, offer, hire.started_at)
    _insert_message(chat, "offer_answer", offer, sender_id=chat.family_id, sent_at=hire.started_at)
    _create_tasks(hire, today)


def _create_negotiation(
    chat: Chat, sent_at: datetime, start_date: date, salary_thb: int, counter_salary_thb: int
) -> Offer:
    """Create the family's offer and return the helper's counter-offer."""
    terms = {
        "weekdays": [1, 2, 3, 4, 5],
        "days_per_week": 5,
        "start_time": time(8),
        "hours_per_day": 8,
        "extra_hour_rate_thb": 100,
        "live_in": False,
        "start_date": start_date,
    }
    opening_offer = Offer(
        version=1,
        from_id=chat.family_id,
        salary_thb=salary_thb,
        notes="Lunch is included.",
        status="countered",
        created_at=sent_at,
        **terms,
    )
    counter_offer = Offer(
        version=2,
        from_id=chat.helper_id,
        salary_thb=counter_salary_thb,
        notes=opening_offer.notes,
        countered_offer=opening_offer,
        created_at=sent_at + REPLY_DELAY,
        **terms,
    )
    for offer in (opening_offer, counter_offer):
        offer.chat_id = chat.id
        _insert_message(chat, "offer", offer, sender_id=offer.from_id, sent_at=offer.created_at)
    return counter_offer


def _insert_message(chat: Chat, kind: MessageKind, offer: Offer, **values: Any) -> None:
    """Insert a row at its `sent_at` position, and renumber the later rows."""
    later_messages = db.session.scalars(
        select(Message)
        .where(Message.chat_id == chat.id, Message.sent_at > values["sent_at"])
        .order_by(Message.sequence_number.desc())
    ).all()
    for message in later_messages:
        message.sequence_number += 1
        db.session.flush()

    chat.last_sequence_number += 1
    chat.last_message_at = max(chat.last_message_at, values["sent_at"])
    chat.read_sequence_helper = chat.last_sequence_number
    chat.read_sequence_family = chat.last_sequence_number - chat.unread_family
    sequence_number = chat.last_sequence_number - len(later_messages)
    db.session.add(
        Message(chat_id=chat.id, sequence_number=sequence_number, kind=kind, offer=offer, **values)
    )
    db.session.flush()


def _create_tasks(hire: Hire, today: date) -> None:
    def add_task(title: str, category: TaskCategory, due_time: str, **values: Any) -> None:
        task = Task(
            hire_id=hire.id,
            title=title,
            category=category,
            due_time=time.fromisoformat(due_time),
            created_by=hire.family_id,
            created_at=hire.started_at,
            **{"recurrence": "daily"} | values,
        )
        db.session.add(task)
        db.session.flush()
        _complete_past_occurrences(hire, task, today)

    def build_weekly(day_offset: int) -> dict[str, Any]:
        return {"recurrence": "weekly", "weekday": (today + timedelta(day_offset)).isoweekday()}

    def build_once(day_offset: int) -> dict[str, Any]:
        return {"recurrence": "once", "due_date": today + timedelta(day_offset)}

    add_task("Make breakfast", "cooking", "08:00", template_key="makeBreakfast")
    add_task("Mop the floors", "cleaning", "14:00", template_key="mopFloors")
    add_task("School pick-up", "childcare", "15:15", template_key="schoolPickUp")
    add_task("Cook dinner", "cooking", "17:00", template_key="cookDinner", notes="Not spicy.")
    add_task(
        "Wash school uniforms", "laundry", "09:30", template_key="washUniforms", **build_weekly(0)
    )
    add_task(
        "Change bed sheets", "laundry", "10:00", template_key="changeSheets", **build_weekly(2)
    )
    add_task("Buy fruit and milk", "shopping", "11:00", notes="Mangoes, if ripe.", **build_once(0))
    add_task("Let the air-con technician in", "other", "13:00", **build_once(1))


def _complete_past_occurrences(hire: Hire, task: Task, today: date) -> None:
    """Complete a recurring task's occurrences from seven days ago until COMPLETED_UNTIL today."""
    for day_offset in range(-7, 1):
        day = today + timedelta(day_offset)
        due_at = datetime.combine(day, task.due_time, BANGKOK_TIME_ZONE)
        is_scheduled = task.recurrence == "daily" or task.weekday == day.isoweekday()
        if is_scheduled and (day < today or task.due_time < COMPLETED_UNTIL):
            db.session.add(
                TaskCompletion(
                    task_id=task.id,
                    date=day,
                    hire_id=hire.id,
                    is_done=True,
                    changed_by=hire.helper_id,
                    changed_at=min(due_at - REPLY_DELAY, get_current_time()),
                )
            )
