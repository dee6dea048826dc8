from datetime import datetime
from typing import Annotated

from pydantic import Field

from waijai.enums import Entitlement, SubscriptionStatus
from waijai.schemas.base import Schema
from waijai.schemas.fields import CleanText


class ReceiptInput(Schema):
    receipt: Annotated[CleanText, Field(min_length=1, max_length=32_000)]


class SubscriptionResponse(Schema):
    status: SubscriptionStatus
    entitlement: Entitlement
    # `period_end` is null if the family has never subscribed.
    period_end: datetime | None
    # `grace_period_end` is null unless status is "past_due".
    grace_period_end: datetime | None
    is_grant: bool
