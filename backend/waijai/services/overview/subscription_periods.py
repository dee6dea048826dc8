"""The history of subscription access, sampled at each refresh of the overview.

Access also ends with time and with an account's deletion, which no subscription write marks.
"""

from datetime import datetime

from sqlalchemy import exists, func, insert, literal, select, update

from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.overview import OverviewWeek, SubscriptionPeriod
from waijai.services.access.entitlements import build_subscriber_condition


def record_subscription_periods(now: datetime) -> None:
    """End the period of each family that lost access, and start one for each that gained it."""
    subscriber_ids = select(FamilyProfile.user_id).where(
        build_subscriber_condition(FamilyProfile.user_id)
    )
    db.session.execute(
        update(SubscriptionPeriod)
        .where(
            SubscriptionPeriod.family_id.is_not(None),
            ~exists(subscriber_ids.where(FamilyProfile.user_id == SubscriptionPeriod.family_id)),
        )
        .values(family_id=None, ended_at=now)
        .execution_options(synchronize_session=False)
    )
    new_periods = subscriber_ids.add_columns(func.gen_random_uuid(), literal(now)).where(
        ~exists().where(SubscriptionPeriod.family_id == FamilyProfile.user_id)
    )
    db.session.execute(
        insert(SubscriptionPeriod).from_select(["family_id", "id", "started_at"], new_periods)
    )


def get_recording_start(now: datetime) -> datetime:
    """Return the time since which periods are recorded, which is `now` in the first refresh."""
    first_period_start = select(func.min(SubscriptionPeriod.started_at)).scalar_subquery()
    first_refresh = select(func.min(OverviewWeek.computed_at)).scalar_subquery()
    statement = select(func.least(first_period_start, first_refresh, now))
    recording_start: datetime = db.session.execute(statement).scalar_one()
    return recording_start
