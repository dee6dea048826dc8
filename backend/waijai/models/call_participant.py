from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, UserId


class CallParticipant(Base):
    """A user in a ringing or active call. The primary key allows one live call per user."""

    __tablename__ = "call_participants"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    call_id: Mapped[UUID] = mapped_column(ForeignKey("call_sessions.id"), index=True)
    # `auth_session_id` is the device that dialled or accepted, or null while the callee's
    # devices ring.
    auth_session_id: Mapped[UUID | None]
    last_heartbeat_at: Mapped[CreationTime]
