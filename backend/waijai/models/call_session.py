from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import CallEndReason, CallStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class CallSession(Base):
    __tablename__ = "call_sessions"

    id: Mapped[PrimaryId]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), index=True)
    caller_id: Mapped[UserId]
    status: Mapped[CallStatus] = mapped_column(default="ringing")
    end_reason: Mapped[CallEndReason | None]
    started_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    # `connected_at` is when a device first reported that media flows. An answered call may never
    # get there.
    connected_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    @property
    def is_live(self) -> bool:
        return self.status in ("ringing", "active")
