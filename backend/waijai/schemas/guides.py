from datetime import date
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StringConstraints

from waijai.enums import GuideEntryKind, GuideNoteTopic
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.fields import CleanText, DisplayName, Note

MAX_CHILD_AGE_YEARS = 17

# `PhoneNumber` matches at least 3 digits, as in an emergency number, with optional separators.
PhoneNumber = Annotated[
    str, StringConstraints(pattern=r"^\+?([ ().-]*[0-9]){3,15}$", max_length=30)
]


class GuideEntryInput(Schema):
    kind: ClassVar[GuideEntryKind]


class GuideChildInput(GuideEntryInput):
    kind = "child"

    name: DisplayName
    # `birth_month` is any date of the month. It takes precedence, and one of the two is required.
    birth_month: date | None = None
    age_years: int | None = Field(default=None, ge=0, le=MAX_CHILD_AGE_YEARS)
    allergies: Note = ""
    # `text` is the child's routines.
    text: Note = ""


class GuideNoteInput(GuideEntryInput):
    kind = "note"

    topic: GuideNoteTopic
    text: Annotated[Note, Field(min_length=1)]


class GuideContactInput(GuideEntryInput):
    kind = "contact"

    name: DisplayName
    phone_number: PhoneNumber
    # `text` is the contact's relation to the family.
    text: Annotated[CleanText, Field(max_length=120)] = ""


class GuideEntryResponse(Schema):
    """The fields that `kind` does not use are empty or null."""

    id: UUID
    kind: GuideEntryKind
    name: str
    birth_month: date | None = None
    age_years: int | None
    topic: GuideNoteTopic | None
    phone_number: str
    allergies: str
    text: str
    # The translations are keyed by language. They come with the entry, so that the app has them
    # offline.
    allergies_translations: dict[str, str]
    text_translations: dict[str, str]


class GuideResponse(Schema):
    entries: list[GuideEntryResponse]
    # `is_partial` is true if `entries` holds only the allergies and the emergency contacts.
    is_partial: bool = False


class GuideUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "guide.updated"

    hire_id: UUID
