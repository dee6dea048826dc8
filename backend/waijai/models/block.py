from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, UserId


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The blocker keeps seeing this name, so that a new one cannot carry a message.
    blocked_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
