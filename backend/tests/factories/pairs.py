"""Records that link two users."""

from datetime import date

from tests.support.database import session
from waijai.models.block import Block
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.models.report import Report


def save_record(record):
    session.add(record)
    session.commit()
    return record


def create_chat(family, helper):
    return save_record(Chat(family_id=family.id, helper_id=helper.id))


def create_offer(chat, **values):
    defaults = {
        "version": 1,
        "from_id": chat.family_id,
        "salary_thb": 14_000,
        "days_per_week": 5,
        "hours_per_day": 8,
        "live_in": False,
        "start_date": date(2027, 2, 1),
    }
    return save_record(Offer(chat_id=chat.id, **defaults | values))


def create_hire(chat, **values):
    offer = create_offer(chat, status="accepted")
    members = {"family_id": chat.family_id, "helper_id": chat.helper_id}
    hire = save_record(Hire(chat_id=chat.id, offer=offer, **members, **values))
    save_record(
        HireTerms(
            hire_id=hire.id,
            offer_id=offer.id,
            effective_date=offer.start_date,
            salary_thb=offer.salary_thb,
            days_per_week=offer.days_per_week,
            hours_per_day=offer.hours_per_day,
            live_in=offer.live_in,
            family_lang="en",
            helper_lang="th",
        )
    )
    return hire


def create_block(blocker, blocked):
    return save_record(Block(blocker_id=blocker.id, blocked_id=blocked.id))


def create_report(reporter, target, **values):
    return save_record(
        Report(reporter_id=reporter.id, target_user_id=target.id, **{"reason": "fraud"} | values)
    )
