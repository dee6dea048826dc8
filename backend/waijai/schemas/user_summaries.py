from uuid import UUID

from waijai.enums import Language, Role
from waijai.schemas.base import Schema


class UserSummary(Schema):
    """What any user may know about another one whom they deal with."""

    id: UUID
    role: Role
    # `display_name` is null for a deleted user, an admin, or an unfinished profile.
    display_name: str | None
    poster_url: str | None
    chat_lang: Language
    is_verified: bool
    is_deleted: bool
