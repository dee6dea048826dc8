from datetime import date, datetime
from typing import ClassVar
from uuid import UUID

from pydantic import AwareDatetime, Field

from waijai.enums import LogDetail, LogEntryKind
from waijai.schemas.attachments import PhotoAttachment
from waijai.schemas.base import Schema, ServerEvent
from waijai.schemas.fields import Note


class LogQuery(Schema):
    # `start_date` is the first of the seven Bangkok dates to return, by default this Monday.
    start_date: date | None = Field(default=None, ge=date(2000, 1, 1), le=date(2100, 1, 1))


class LogEntryInput(Schema):
    """The entry's whole state. `version` is 1 for a new entry, and higher for each edit."""

    version: int = Field(ge=1, le=1_000_000)
    kind: LogEntryKind
    occurred_at: AwareDatetime
    ended_at: AwareDatetime | None = None
    child_id: UUID | None = None
    detail: LogDetail | None = None
    note: Note = ""


class LogPhotoInput(Schema):
    attachment_id: UUID


class LogEntryResponse(Schema):
    id: UUID
    author_id: UUID
    version: int
    kind: LogEntryKind
    occurred_at: datetime
    ended_at: datetime | None
    child_id: UUID | None
    detail: LogDetail | None
    note: str
    note_translations: dict[str, str]
    photo: PhotoAttachment | None
    is_photo_deleted: bool


class LogResponse(Schema):
    entries: list[LogEntryResponse]


class LogUpdatedEvent(ServerEvent):
    event_name: ClassVar[str] = "log.updated"

    hire_id: UUID
