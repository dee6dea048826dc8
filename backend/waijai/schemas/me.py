from datetime import datetime
from typing import ClassVar
from uuid import UUID

from waijai.enums import Entitlement, Language, Role, UiLanguage, VerifyStatus
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.fields import DisplayName, DistrictCode, Note


class FamilyAccount(Schema):
    display_name: str | None
    district: str | None
    household_note: str
    entitlement: Entitlement
    free_views_left: int


class HelperAccount(Schema):
    display_name: str | None
    poster_url: str | None
    verify_status: VerifyStatus
    is_paused: bool


class Me(Schema):
    id: UUID
    role: Role
    email: str | None
    ui_lang: UiLanguage
    chat_lang: Language
    push_enabled: bool
    notify_messages: bool
    notify_tasks: bool
    notify_matches: bool
    notify_by_mail: bool
    created_at: datetime
    family: FamilyAccount | None
    helper: HelperAccount | None


class PreferencesInput(Schema):
    """An absent or null field keeps its value."""

    ui_lang: UiLanguage | None = None
    chat_lang: Language | None = None
    push_enabled: bool | None = None
    notify_messages: bool | None = None
    notify_tasks: bool | None = None
    notify_matches: bool | None = None
    notify_by_mail: bool | None = None


class FamilyProfileInput(Schema):
    display_name: DisplayName
    district: DistrictCode
    household_note: Note = ""


class SignInResult(Schema):
    token: str
    me: Me


class MeUpdatedEvent(ServerEvent):
    """Another user or device changed the user's account: the app fetches it again."""

    event_name: ClassVar[str] = "me.updated"
