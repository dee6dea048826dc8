from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import InterviewMode, InterviewStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, Translations, UserId


class Interview(Base):
    __tablename__ = "interviews"

    id: Mapped[PrimaryId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), index=True)
    proposer_id: Mapped[UserId]
    mode: Mapped[InterviewMode]
    proposed_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    scheduled_at: Mapped[datetime | None]
    status: Mapped[InterviewStatus] = mapped_column(default="proposed")
    # The last proposed time, or once scheduled the end of the interview.
    expires_at: Mapped[datetime]
    # Null unless the mode is "trial_day".
    trial_hours: Mapped[int | None]
    trial_pay_thb: Mapped[int | None]
    # Null for a video interview, and for one in person from release 1.0.0.
    location: Mapped[str | None]
    location_translations: Mapped[Translations]
    created_at: Mapped[CreationTime]
