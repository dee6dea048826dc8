from sqlalchemy.orm import Mapped, mapped_column, relationship

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId
from waijai.models.user import User


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # `device_name` is null for a session that an app of release 1.0.0 created.
    device_name: Mapped[str | None]
    push_token: Mapped[str | None]
    last_used_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
