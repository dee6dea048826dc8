from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import Mapped

from waijai.models.columns import UserId


class PairRecord:
    """A mixin for a row whose two members are a family and a helper."""

    family_id: Mapped[UserId]
    helper_id: Mapped[UserId]

    @classmethod
    def build_member_condition(cls, user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
        return or_(cls.family_id == user_id, cls.helper_id == user_id)

    def has_member(self, user_id: UUID) -> bool:
        return user_id in (self.family_id, self.helper_id)

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.helper_id if user_id == self.family_id else self.family_id
