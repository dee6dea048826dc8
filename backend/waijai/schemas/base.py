"""Base classes of every payload. JSON is camelCase."""

from typing import Any, ClassVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ServerEvent(Schema):
    """A socket event that the server sends. Every subclass is listed in the OpenAPI file."""

    event_name: ClassVar[str]


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=400)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema):
    """Subclasses add `items`."""

    next_cursor: str | None


class ErrorDetail(Schema):
    code: str
    message: str
    details: dict[str, Any]


class ErrorResponse(Schema):
    error: ErrorDetail
