"""Twelve weeks of earlier families and helpers, for the admins' overview.

The helpers are paused and the families have no post, so neither appears in a feed.
"""

from datetime import datetime, time, timedelta
from itertools import cycle
from random import Random

from sqlalchemy import select

from dev.accounts import create_sample_family, get_sample_user_id
from dev.helper_accounts import create_sample_helper
from waijai.clock import get_bangkok_date, get_current_time
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.interview import Interview
from waijai.models.message import Message
from waijai.models.offer import Offer
from waijai.models.overview import SubscriptionPeriod
from waijai.models.report import Report
from waijai.models.user import User
from waijai.services.hires.hire_terms import append_terms

# Each tuple starts with the oldest week.
FAMILY_SIGN_UP_COUNTS = (2, 3, 3, 4, 4, 6, 5, 7, 4, 5, 8, 9)
HELPER_SIGN_UP_COUNTS = (3, 2, 1, 2, 3, 2, 4, 3, 1, 2, 4, 3)
FAMILY_NAMES = ("Anna", "Ben", "Chloe", "David", "Elena", "Felix", "Grace", "Haruto", "Ines")
HELPER_NAMES = ("Aom", "Hla", "Jum", "Kaew", "Lamai", "Orn", "Phone", "Sida", "Tukta", "Wan")
# Each share applies to the families who reached the step before.
CHAT_SHARE, INTERVIEW_SHARE, HIRE_SHARE = 0.7, 0.6, 0.45
LAPSE_SHARE = 0.35
REPORT_SHARE = 0.15
RANDOM_SEED = 7


def seed_history() -> None:
    random = Random(RANDOM_SEED)
    _backdate_existing_helpers(random)
    helper_times = _list_sign_up_times(HELPER_SIGN_UP_COUNTS, random)
    helpers = [_add_helper(index, moment, random) for index, moment in enumerate(helper_times)]
    family_times = _list_sign_up_times(FAMILY_SIGN_UP_COUNTS, random)
    for index, (signed_up_at, name) in enumerate(zip(family_times, cycle(FAMILY_NAMES))):
        has_chat = random.random() < CHAT_SHARE
        chat_at = signed_up_at + timedelta(hours=random.uniform(2, 60))
        lapse_at = chat_at + timedelta(days=30)
        has_lapsed = _is_past(lapse_at) and random.random() < LAPSE_SHARE
        has_subscribed = has_chat and _is_past(chat_at)
        family = create_sample_family(
            f"family{index}", name, is_subscriber=has_subscribed and not has_lapsed
        )
        family.created_at = signed_up_at
        if has_subscribed:
            period = SubscriptionPeriod(family_id=family.id, started_at=chat_at)
            if has_lapsed:
                period.family_id, period.ended_at = None, lapse_at
            db.session.add(period)
            earlier_helpers = [helper for helper in helpers if helper.created_at < chat_at]
            _add_pair(family, random.choice(earlier_helpers or helpers[:1]), chat_at, random)


def _backdate_existing_helpers(random: Random) -> None:
    """Spread the sign-ups of the seed's other helpers, which would all fall in the current week."""
    for helper in db.session.scalars(select(User).filter_by(role="helper").order_by(User.email)):
        helper.created_at -= timedelta(days=random.uniform(3, 70))


def _list_sign_up_times(weekly_counts: tuple[int, ...], random: Random) -> list[datetime]:
    start = get_current_time() - timedelta(weeks=len(weekly_counts))
    return sorted(
        start + timedelta(weeks=week_index + random.random())
        for week_index, count in enumerate(weekly_counts)
        for _ in range(count)
    )


def _add_helper(index: int, signed_up_at: datetime, random: Random) -> User:
    approved_at = min(signed_up_at + timedelta(hours=random.uniform(8, 46)), get_current_time())
    helper = create_sample_helper(
        f"helper{index}",
        HELPER_NAMES[index % len(HELPER_NAMES)],
        portrait_number=index % 12 + 1,
        submitted_at=signed_up_at,
        reviewed_at=approved_at,
        background_checked_on=get_bangkok_date(approved_at),
        is_paused=True,
    )
    helper.created_at = signed_up_at
    db.session.add(
        AuditEntry(
            admin_id=get_sample_user_id("admin"),
            action="profile_approved",
            target_user_id=helper.id,
            created_at=approved_at,
        )
    )
    return helper


def _add_pair(family: User, helper: User, chat_at: datetime, random: Random) -> None:
    chat = Chat(
        family_id=family.id, helper_id=helper.id, last_message_at=chat_at, last_sequence_number=1
    )
    db.session.add(chat)
    db.session.flush()
    db.session.add(
        Message(
            chat_id=chat.id,
            sequence_number=1,
            sender_id=family.id,
            text="Hello! Are you free for an interview?",
            sent_at=chat_at,
        )
    )
    interview_at = chat_at + timedelta(days=random.uniform(1, 5))
    hired_at = interview_at + timedelta(days=random.uniform(1, 6))
    if _is_past(interview_at) and random.random() < INTERVIEW_SHARE:
        _add_interview(chat, interview_at)
        if _is_past(hired_at) and random.random() < HIRE_SHARE:
            _add_hire(chat, hired_at)
    elif _is_past(hired_at) and random.random() < REPORT_SHARE:
        _add_dismissed_report(chat, chat_at, closed_at=hired_at)


def _add_interview(chat: Chat, scheduled_at: datetime) -> None:
    db.session.add(
        Interview(
            chat_id=chat.id,
            proposer_id=chat.family_id,
            mode="video",
            status="scheduled",
            proposed_times=[scheduled_at],
            scheduled_at=scheduled_at,
            expires_at=scheduled_at,
            created_at=chat.last_message_at,
        )
    )


def _add_hire(chat: Chat, started_at: datetime) -> None:
    offer = Offer(
        chat_id=chat.id,
        version=1,
        from_id=chat.family_id,
        status="accepted",
        salary_thb=16_000,
        weekdays=[1, 2, 3, 4, 5],
        days_per_week=5,
        start_time=time(8),
        hours_per_day=8,
        extra_hour_rate_thb=100,
        live_in=False,
        start_date=get_bangkok_date(started_at),
        created_at=started_at,
    )
    hire = Hire(
        chat_id=chat.id,
        family_id=chat.family_id,
        helper_id=chat.helper_id,
        offer=offer,
        started_at=started_at,
    )
    db.session.add(hire)
    db.session.flush()
    append_terms(hire, offer, started_at)


def _add_dismissed_report(chat: Chat, created_at: datetime, closed_at: datetime) -> None:
    db.session.add(
        Report(
            reporter_id=chat.helper_id,
            target_user_id=chat.family_id,
            reason="other",
            status="dismissed",
            decision="dismiss",
            created_at=created_at,
            closed_at=closed_at,
        )
    )


def _is_past(moment: datetime) -> bool:
    return moment < get_current_time()
