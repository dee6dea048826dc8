from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import UserId


class ShortlistNote(Base):
    """Only its family reads it. It outlives the like, so that a second like restores it."""

    __tablename__ = "shortlist_notes"

    family_id: Mapped[UserId] = mapped_column(primary_key=True)
    helper_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    text: Mapped[str]
