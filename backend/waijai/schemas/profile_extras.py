"""The optional facts that a helper adds after her first submission. They need no review."""

from datetime import date, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from waijai.clock import get_bangkok_date
from waijai.enums import ChildAge, Language, LanguageLevel, Pet, RoleType
from waijai.schemas.base import Schema
from waijai.schemas.fields import SORTED_UNIQUE, CleanText, DistrictCode

MAX_BIO_LENGTH = 500
MAX_DESCRIPTION_LENGTH = 120
MAX_AVAILABILITY_LEAD = timedelta(days=366)


class PastJobResponse(Schema):
    id: UUID
    role_type: RoleType
    start_year: int
    end_year: int
    description: str
    description_translations: dict[str, str]


class ProfileExtras(Schema):
    available_from: date | None
    # ISO weekdays, in ascending order.
    weekdays: list[int]
    language_levels: dict[str, LanguageLevel]
    child_ages: list[ChildAge]
    pets: list[Pet]
    travel_districts: list[str]
    bio: str
    bio_translations: dict[str, str]
    # The latest job is first.
    past_jobs: list[PastJobResponse]


class MaskedTextInput(Schema):
    # `expected_text` is what the writer was shown. If masking yields another text, the response is
    # a 409 with it.
    expected_text: CleanText | None = None


class ProfileExtrasInput(MaskedTextInput):
    """An omitted field keeps its value."""

    available_from: date | None = None
    weekdays: Annotated[list[Annotated[int, Field(ge=1, le=7)]], SORTED_UNIQUE] = Field(
        default_factory=list, max_length=7
    )
    language_levels: dict[Language, LanguageLevel] = Field(default_factory=dict)
    child_ages: Annotated[list[ChildAge], SORTED_UNIQUE] = Field(default_factory=list)
    pets: Annotated[list[Pet], SORTED_UNIQUE] = Field(default_factory=list)
    travel_districts: Annotated[list[DistrictCode], SORTED_UNIQUE] = Field(default_factory=list)
    bio: CleanText = Field(default_factory=str, max_length=MAX_BIO_LENGTH)

    @field_validator("available_from")
    @classmethod
    def validate_lead(cls, available_from: date | None) -> date | None:
        """A past date is valid, and means that the helper can start now."""
        latest_date = get_bangkok_date() + MAX_AVAILABILITY_LEAD
        if available_from is not None and available_from > latest_date:
            raise ValueError(f"available_from={available_from} is after {latest_date}")
        return available_from


class PastJobInput(MaskedTextInput):
    role_type: RoleType
    start_year: int = Field(ge=1900, le=2200, description="In the Gregorian calendar.")
    end_year: int = Field(ge=1900, le=2200, description="In the Gregorian calendar.")
    description: CleanText = Field(max_length=MAX_DESCRIPTION_LENGTH)
