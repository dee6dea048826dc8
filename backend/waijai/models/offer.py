from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.enums import OfferStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId
from waijai.models.terms_record import TermsRecord


class Offer(TermsRecord, Base):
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
    # Whether it was sent during the pair's active hire, whose terms it changes from `start_date`.
    is_terms_change: Mapped[bool] = mapped_column(default=False, server_default="false")
    start_date: Mapped[date]
    notes: Mapped[str] = mapped_column(default="")
    notes_translations: Mapped[Translations]
    status: Mapped[OfferStatus] = mapped_column(default="sent")
    created_at: Mapped[CreationTime]

    countered_offer: Mapped["Offer | None"] = relationship(
        remote_side="Offer.id", lazy="joined", join_depth=1
    )
