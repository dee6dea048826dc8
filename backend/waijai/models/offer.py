from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.enums import OfferStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId
from waijai.models.work_schedule import WorkScheduleRecord


class Offer(WorkScheduleRecord, Base):
    __tablename__ = "offers"
    __table_args__ = (
        UniqueConstraint("chat_id", "version"),
        Index(
            "uq_offers_sent_per_chat", "chat_id", unique=True, postgresql_where="status = 'sent'"
        ),
    )

    id: Mapped[PrimaryId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"))
    version: Mapped[int]
    from_id: Mapped[UserId]
    countered_offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    salary_thb: Mapped[int]
    days_per_week: Mapped[int]
    hours_per_day: Mapped[int]
    live_in: Mapped[bool]
    start_date: Mapped[date]
    notes: Mapped[str] = mapped_column(default="")
    notes_translations: Mapped[Translations]
    status: Mapped[OfferStatus] = mapped_column(default="sent")
    created_at: Mapped[CreationTime]

    countered_offer: Mapped["Offer | None"] = relationship(
        remote_side="Offer.id", lazy="joined", join_depth=1
    )
