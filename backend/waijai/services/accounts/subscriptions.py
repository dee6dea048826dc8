"""Stores what `ReceiptVerifier` returns, or an admin's grant. The app's word is never taken."""

import logging
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select, update
from sqlalchemy.exc import IntegrityError

from waijai.adapters.interfaces import AdapterUnavailableError, VerifiedReceipt
from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.errors import ConflictError, InvalidInputError, ServiceUnavailableError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.subscription import Subscription
from waijai.schemas.me import MeUpdatedEvent
from waijai.schemas.subscriptions import SubscriptionResponse
from waijai.services.access.entitlements import PAST_DUE_GRACE_PERIOD, get_entitlement
from waijai.transactions import release_connection, transaction

logger = logging.getLogger(__name__)


class AccessLossError(Exception):
    """Rolls back a lapsed purchase that would replace a grant or a newer purchase."""


def build_subscription_response(family_id: UUID) -> SubscriptionResponse:
    entitlement = get_entitlement(family_id)
    subscription = db.session.get(Subscription, family_id)
    if subscription is None:
        return SubscriptionResponse(
            status="none",
            entitlement=entitlement,
            period_end=None,
            grace_period_end=None,
            is_grant=False,
        )
    past_due_since = subscription.past_due_since
    return SubscriptionResponse(
        status=subscription.status,
        entitlement=entitlement,
        period_end=subscription.period_end,
        grace_period_end=past_due_since + PAST_DUE_GRACE_PERIOD if past_due_since else None,
        is_grant=subscription.status == "active" and subscription.external_id is None,
    )


def redeem_receipt(family_id: UUID, receipt: str) -> None:
    """Verify `receipt` and store the result as the family's subscription."""
    try:
        verified = _verify_receipt(receipt)
    except AdapterUnavailableError as error:
        raise ServiceUnavailableError("billing_unavailable", str(error)) from error
    if verified is None:
        raise InvalidInputError("invalid_receipt", "receipt is invalid", {"receipt": ["invalid"]})

    with suppress(AccessLossError), transaction():
        _store_receipt(family_id, receipt, verified)


def grant_subscription(family_id: UUID, period_end: datetime) -> None:
    """Give access until `period_end` without a purchase."""
    subscription = _lock_subscription(family_id)
    if subscription.status == "active" and subscription.external_id is not None:
        raise ConflictError("subscription_paid", f"family_id={family_id} has an active purchase")
    _detach_purchase(subscription)
    subscription.status = "active"
    subscription.period_end = period_end


def end_subscription(family_id: UUID) -> None:
    """End access now. A purchase can be restored afterwards, by any family."""
    _end_access(_lock_subscription(family_id))


@transaction()
def end_expired_grants() -> None:
    family_ids = db.session.scalars(
        update(Subscription)
        .where(
            Subscription.status == "active",
            Subscription.external_id.is_(None),
            Subscription.period_end <= get_current_time(),
        )
        .values(status="none")
        .returning(Subscription.family_id)
    )
    for family_id in family_ids:
        publish_event(family_id, MeUpdatedEvent())


def reverify_due_purchases() -> None:
    """Verify again each purchase whose renewal is due or whose payment has failed."""
    is_renewal_due = and_(
        Subscription.status == "active", Subscription.period_end <= get_current_time()
    )
    statement = select(Subscription.family_id, Subscription.receipt).where(
        Subscription.receipt.is_not(None), or_(is_renewal_due, Subscription.status == "past_due")
    )
    for family_id, receipt in db.session.execute(statement).all():
        try:
            _reverify_purchase(family_id, str(receipt))
        except AdapterUnavailableError as error:
            logger.warning("receipt of family_id=%s is not verified: %s", family_id, error)


def _store_receipt(family_id: UUID, receipt: str, verified: VerifiedReceipt) -> None:
    subscription = _lock_subscription(family_id)
    had_access = get_entitlement(family_id) == "subscriber"
    is_replacement = subscription.external_id != verified.external_id
    _apply_receipt(subscription, receipt, verified)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("receipt_in_use", "receipt belongs to another family") from error

    if had_access and is_replacement and get_entitlement(family_id) != "subscriber":
        raise AccessLossError


def _reverify_purchase(family_id: UUID, receipt: str) -> None:
    verified = _verify_receipt(receipt)
    with transaction():
        subscription = _lock_subscription(family_id)
        # The family may have redeemed another receipt during the verification.
        if subscription.receipt == receipt:
            if verified is None:
                _end_access(subscription)
            else:
                _apply_receipt(subscription, receipt, verified)


def _verify_receipt(receipt: str) -> VerifiedReceipt | None:
    release_connection()
    return get_adapters().receipt_verifier.verify_receipt(receipt)


def _lock_subscription(family_id: UUID) -> Subscription:
    """Return the family's row for a change, adding it if missing, and notify the family's apps."""
    # The profile row is locked because the subscription row may not exist yet.
    db.session.get(FamilyProfile, family_id, with_for_update={"key_share": True})
    subscription = db.session.get(
        Subscription, family_id, with_for_update=True, populate_existing=True
    )
    if subscription is None:
        subscription = Subscription(
            family_id=family_id, status="none", period_end=get_current_time()
        )
        db.session.add(subscription)
    publish_event(family_id, MeUpdatedEvent())
    return subscription


def _apply_receipt(subscription: Subscription, receipt: str, verified: VerifiedReceipt) -> None:
    if verified.status != "past_due":
        subscription.past_due_since = None
    elif subscription.past_due_since is None:
        # A renewal fails at period_end, however late the server learns of it.
        subscription.past_due_since = min(verified.period_end, get_current_time())
    subscription.status = verified.status
    subscription.period_end = verified.period_end
    subscription.external_id = verified.external_id
    subscription.receipt = receipt


def _end_access(subscription: Subscription) -> None:
    _detach_purchase(subscription)
    subscription.status = "none"
    subscription.period_end = min(subscription.period_end, get_current_time())


def _detach_purchase(subscription: Subscription) -> None:
    subscription.external_id = None
    subscription.receipt = None
    subscription.past_due_since = None
