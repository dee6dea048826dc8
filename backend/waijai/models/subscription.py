from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import SubscriptionStatus
from waijai.extensions import Base
from waijai.models.columns import UserId


class Subscription(Base):
    __tablename__ = "subscriptions"

    family_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[SubscriptionStatus]
    period_end: Mapped[datetime]
    past_due_since: Mapped[datetime | None]
    # Both are null for an admin's grant, and once a purchase is detached from the family.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    receipt: Mapped[str | None]
