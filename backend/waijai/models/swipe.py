from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import SwipeDecision
from waijai.extensions import Base
from waijai.models.columns import CreationTime, UserId


class Swipe(Base):
    __tablename__ = "swipes"
    __table_args__ = (Index(None, "family_id", "decision", "at", "helper_id"),)

    family_id: Mapped[UserId] = mapped_column(primary_key=True)
    helper_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    decision: Mapped[SwipeDecision]
    at: Mapped[CreationTime]
