from sqlalchemy import CheckConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import Translations, UserId


class FamilyProfile(Base):
    __tablename__ = "family_profiles"
    __table_args__ = (CheckConstraint("free_views_used BETWEEN 0 AND 5", name="free_views_used"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The row exists from sign-up; display_name and district are null until the profile step.
    display_name: Mapped[str | None]
    district: Mapped[str | None]
    household_note: Mapped[str] = mapped_column(default="")
    household_note_translations: Mapped[Translations]
    free_views_used: Mapped[int] = mapped_column(default=0)


Index(
    "ix_family_profiles_name_words",
    func.split_name_words(FamilyProfile.display_name),
    postgresql_using="gin",
)
