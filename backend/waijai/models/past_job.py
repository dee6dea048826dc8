from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from waijai.enums import RoleType
from waijai.extensions import Base
from waijai.models.columns import PrimaryId, Translations, UserId


class PastJob(Base):
    """A job that a helper states herself. Nobody verifies it."""

    __tablename__ = "past_jobs"

    id: Mapped[PrimaryId]
    helper_id: Mapped[UserId] = mapped_column(index=True)
    role_type: Mapped[RoleType] = mapped_column(Text)
    start_year: Mapped[int]
    end_year: Mapped[int]
    # Contact details in `description` are masked before it is stored.
    description: Mapped[str]
    description_translations: Mapped[Translations]
