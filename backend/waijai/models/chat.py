from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, PrimaryId
from waijai.models.pair_record import PairRecord


class Chat(PairRecord, Base):
    __tablename__ = "chats"
    __table_args__ = (
        UniqueConstraint("family_id", "helper_id"),
        Index(None, "family_id", "last_message_at"),
        Index(None, "helper_id", "last_message_at"),
    )

    id: Mapped[PrimaryId]
    job_post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("job_posts.id", ondelete="SET NULL"), index=True
    )
    # A chat without messages is listed only for the user who opened it.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    last_message_at: Mapped[CreationTime]
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    unread_family: Mapped[int] = mapped_column(default=0)
    unread_helper: Mapped[int] = mapped_column(default=0)
    # These columns hold the highest sequence number that each side has read.
    read_sequence_family: Mapped[int] = mapped_column(default=0, server_default="0")
    read_sequence_helper: Mapped[int] = mapped_column(default=0, server_default="0")

    def get_unread_count(self, user_id: UUID) -> int:
        return self.unread_family if user_id == self.family_id else self.unread_helper

    def get_read_sequence_number(self, user_id: UUID) -> int:
        return self.read_sequence_family if user_id == self.family_id else self.read_sequence_helper

    def set_read_state(self, user_id: UUID, sequence_number: int, unread_count: int) -> None:
        if user_id == self.family_id:
            self.read_sequence_family, self.unread_family = sequence_number, unread_count
        else:
            self.read_sequence_helper, self.unread_helper = sequence_number, unread_count
