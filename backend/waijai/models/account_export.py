from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class AccountExport(Base):
    """A requested archive of a user's data. The row is deleted after the archive's file."""

    __tablename__ = "account_exports"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[Literal["pending", "ready", "failed"]] = mapped_column(default="pending")
    requested_at: Mapped[CreationTime]
    started_at: Mapped[datetime | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime] = mapped_column(index=True)
