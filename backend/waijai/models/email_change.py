from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import UserId


class AccountRecovery(Base):
    """An admin's permission to move an account to `email`, at that address's next sign-in."""

    __tablename__ = "account_recoveries"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    admin_id: Mapped[UserId]
    email: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class FormerMailbox(Base):
    """The keyed hash of a mailbox that the user left. It outlives the account, for carry-over."""

    __tablename__ = "former_mailboxes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    mailbox_hash: Mapped[str] = mapped_column(primary_key=True, index=True)
