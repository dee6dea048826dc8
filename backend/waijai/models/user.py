from datetime import datetime
from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import Language, ReportReason, Role, UiLanguage, UserStatus
from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_users_email_prefix", "email", postgresql_ops={"email": "text_pattern_ops"}),
        Index("ix_users_suspended", "created_at", "id", postgresql_where="status = 'suspended'"),
        Index(None, "deleted_at", postgresql_where="deleted_at IS NOT NULL"),
        Index("ix_users_status_mail_due", "id", postgresql_where="is_status_mail_due"),
    )

    id: Mapped[PrimaryId]
    role: Mapped[Role]
    status: Mapped[UserStatus] = mapped_column(default="active")
    email: Mapped[str | None] = mapped_column(unique=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    # `email_hash` is set at deletion, to carry a suspension, reports or used free views to a new
    # account.
    email_hash: Mapped[str | None] = mapped_column(index=True)
    suspension_source: Mapped[Literal["automatic", "admin"] | None]
    # `suspension_reason` is what the user is told. It is null if no admin chose one.
    suspension_reason: Mapped[ReportReason | None]
    # `is_status_mail_due` is set by a suspension or a reinstatement, until the mail about the new
    # status is sent.
    is_status_mail_due: Mapped[bool] = mapped_column(default=False, server_default="false")
    ui_lang: Mapped[UiLanguage]
    chat_lang: Mapped[Language]
    push_enabled: Mapped[bool] = mapped_column(default=True)
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_tasks: Mapped[bool] = mapped_column(default=True)
    notify_matches: Mapped[bool] = mapped_column(default=True)
    notify_by_mail: Mapped[bool] = mapped_column(default=True, server_default="true")
    # The earliest time of the next notification mail.
    next_notification_mail_at: Mapped[datetime | None]
    terms_accepted_at: Mapped[datetime | None]
    last_active_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
