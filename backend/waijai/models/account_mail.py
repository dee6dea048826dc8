from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId, UserId


class AccountMail(Base):
    """A mail about a change of address, stored until the mail server accepts it."""

    __tablename__ = "account_mails"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
