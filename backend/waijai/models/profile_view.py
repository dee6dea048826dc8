from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import CreationTime, UserId


class ProfileView(Base):
    __tablename__ = "profile_views"

    family_id: Mapped[UserId] = mapped_column(primary_key=True)
    helper_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    viewed_at: Mapped[CreationTime]
