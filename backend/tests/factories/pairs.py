"""Records that link two users."""

from datetime import date, time

from tests.support.database import fetch_all, session
from waijai.models.block import Block
from waijai.models.chat import Chat
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.hire import Hire
from waijai.models.hire_terms import HireTerms
from waijai.models.offer import Offer
from waijai.models.report import Report

# `SCHEDULED_TERMS` is the hire of the worked examples. It starts on a Monday.
SCHEDULED_TERMS = {
    "start_date": date(2027, 2, 15),
    "salary_thb": 15_000,
    "weekdays": [1, 2, 3, 4, 5],
    "start_time": time(8),
    "extra_hour_rate_thb": 94,
}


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
    """A hire without weekdays, as release 1.0.0 stored it."""
    return _start_hire(chat, create_offer(chat, status="accepted"), values)


def create_scheduled_hire(chat, terms=None, **values):
    """A hire with SCHEDULED_TERMS. `terms` overrides columns of its offer."""
    offer = create_offer(chat, status="accepted", **_merge_terms(terms or {}))
    return _start_hire(chat, offer, values)


def append_hire_terms(hire, **terms):
    """A later accepted version. `terms` overrides SCHEDULED_TERMS; `start_date` is its date."""
    version = len(fetch_all(Offer, chat_id=hire.chat_id)) + 1
    chat = session.get_one(Chat, hire.chat_id)
    offer = create_offer(chat, version=version, status="accepted", **_merge_terms(terms))
    return _copy_terms(hire, offer)


def _merge_terms(terms):
    merged_terms = SCHEDULED_TERMS | terms
    return merged_terms | {"days_per_week": len(merged_terms["weekdays"])}


def _start_hire(chat, offer, values):
    members = {"family_id": chat.family_id, "helper_id": chat.helper_id}
    hire = save_record(Hire(chat_id=chat.id, offer=offer, **members, **values))
    _copy_terms(hire, offer)
    return hire


def _copy_terms(hire, offer):
    return save_record(
        HireTerms(
            hire_id=hire.id,
            offer_id=offer.id,
            effective_date=offer.start_date,
            salary_thb=offer.salary_thb,
            days_per_week=offer.days_per_week,
            hours_per_day=offer.hours_per_day,
            weekdays=offer.weekdays,
            start_time=offer.start_time,
            extra_hour_rate_thb=offer.extra_hour_rate_thb,
            live_in=offer.live_in,
            family_lang="en",
            helper_lang="th",
        )
    )


def get_display_name(user):
    model = FamilyProfile if user.role == "family" else HelperProfile
    return session.get_one(model, user.id).display_name


def create_block(blocker, blocked):
    return save_record(
        Block(blocker_id=blocker.id, blocked_id=blocked.id, blocked_name=get_display_name(blocked))
    )


def create_report(reporter, target, **values):
    defaults = {"reason": "fraud", "target_name": get_display_name(target)}
    return save_record(
        Report(reporter_id=reporter.id, target_user_id=target.id, **defaults | values)
    )
