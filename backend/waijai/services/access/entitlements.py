"""What a family may do now. Every paywall decision goes through this module."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, func, or_, select

from waijai.enums import Entitlement
from waijai.errors import PaymentRequiredError
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.subscription import Subscription
from waijai.models.user import User
from waijai.services.common.statements import NOW

FREE_VIEW_LIMIT = 5
PAST_DUE_GRACE_PERIOD = timedelta(days=3)


def build_subscriber_condition(family_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Build the SQL condition that the family has subscription access at execution time."""
    is_grant = Subscription.external_id.is_(None)
    has_access = or_(
        and_(Subscription.status == "active", ~is_grant),
        # SQLAlchemy would rewrite the whole statement at each execution for an IN list.
        and_(
            or_(Subscription.status == "active", Subscription.status == "cancelled"),
            Subscription.period_end > NOW,
        ),
        and_(
            Subscription.status == "past_due",
            Subscription.past_due_since + PAST_DUE_GRACE_PERIOD > NOW,
        ),
    )
    # A scalar subquery is one primary key lookup per row. PostgreSQL turns EXISTS into a join,
    # for which it may read the whole table.
    lookup = select(has_access).where(Subscription.family_id == family_id).scalar_subquery()
    return func.coalesce(lookup, False)


def build_paywalled_condition(family_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Build the SQL condition that `get_entitlement(family_id)` is "paywalled"."""
    lookup = select(
        (FamilyProfile.free_views_used >= FREE_VIEW_LIMIT)
        & ~build_subscriber_condition(FamilyProfile.user_id)
    ).where(FamilyProfile.user_id == family_id)
    return func.coalesce(lookup.scalar_subquery(), False)


ENTITLEMENT_STATEMENT = select(
    build_subscriber_condition(FamilyProfile.user_id), FamilyProfile.free_views_used
).where(FamilyProfile.user_id == bindparam("family_id"))


def get_entitlement(family_id: UUID) -> Entitlement:
    parameters = {"family_id": family_id}
    is_subscriber, free_views_used = db.session.execute(ENTITLEMENT_STATEMENT, parameters).one()
    if is_subscriber:
        return "subscriber"
    return "free_tier" if free_views_used < FREE_VIEW_LIMIT else "paywalled"


def is_paywalled(user: User) -> bool:
    return user.role == "family" and get_entitlement(user.id) == "paywalled"


def require_entitlement(user: User) -> None:
    """Refuse a paywalled family. Other roles never get 402."""
    if is_paywalled(user):
        raise build_paywall_error(user.id)


def build_paywall_error(family_id: UUID) -> PaymentRequiredError:
    return PaymentRequiredError(f"family_id={family_id} has used all free profile views")
