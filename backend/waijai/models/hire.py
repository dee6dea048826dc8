from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.clock import BANGKOK_TIME_ZONE, get_current_time
from waijai.enums import HireStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId
from waijai.models.offer import Offer
from waijai.models.pair_record import PairRecord

# A shorter hire can get no reference, and is not listed on the helper's profile.
MIN_WORK_DURATION = timedelta(days=14)


class Hire(PairRecord, Base):
    __tablename__ = "hires"
    __table_args__ = (
        Index(None, "family_id"),
        Index(None, "helper_id"),
        Index(
            "uq_hires_active_per_pair",
            "family_id",
            "helper_id",
            unique=True,
            postgresql_where="status = 'active'",
        ),
        Index(
            "ix_hires_under_notice",
            "last_working_day",
            postgresql_where="status = 'active' AND last_working_day IS NOT NULL",
        ),
    )

    id: Mapped[PrimaryId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), index=True)
    # `offer_id` is the offer that started the hire.
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), unique=True)
    status: Mapped[HireStatus] = mapped_column(default="active")
    started_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]
    # `last_working_day` is set by a notice. The hire ends after this date.
    last_working_day: Mapped[date | None]
    notice_given_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    notice_given_at: Mapped[datetime | None]
    last_reminded_payday: Mapped[date | None]

    offer: Mapped[Offer] = relationship(lazy="joined", innerjoin=True)

    def get_work_start(self) -> datetime:
        """Return the agreed start date, or the acceptance if that came later."""
        return max(
            self.started_at, datetime.combine(self.offer.start_date, time(), BANGKOK_TIME_ZONE)
        )

    def compute_work_duration(self) -> timedelta:
        return (self.ended_at or get_current_time()) - self.get_work_start()
