from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId

CodePurpose = Literal["sign_in", "deletion", "email_change", "appeal"]


class EmailCode(Base):
    """A one-time code. The row outlives the code, because the hourly send limits count rows."""

    __tablename__ = "email_codes"

    id: Mapped[PrimaryId]
    email_hash: Mapped[str] = mapped_column(index=True)
    ip_address_hash: Mapped[str]
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
