from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from waijai.enums import Language, RoleType, Skill
from waijai.schemas.base import Page, PageQuery, Schema
from waijai.schemas.fields import COMMA_SEPARATED, DistrictCode, SalaryBoundThb
from waijai.schemas.helper_cards import HelperCard


class FeedFilters(Schema):
    role_type: RoleType | None = None
    live_in: Literal["yes", "no"] | None = None
    salary_min: SalaryBoundThb | None = None
    salary_max: SalaryBoundThb | None = None
    # A helper who states no date matches every `available_by`.
    available_by: date | None = None
    # A helper must live in or travel to any of the districts, speak any of the languages and have
    # all of the skills.
    districts: Annotated[list[DistrictCode], Field(max_length=50), COMMA_SEPARATED] | None = None
    languages: Annotated[list[Language], Field(max_length=50), COMMA_SEPARATED] | None = None
    skills: Annotated[list[Skill], Field(max_length=50), COMMA_SEPARATED] | None = None


class FeedQuery(FeedFilters, PageQuery):
    pass


class FeedItem(Schema):
    helper: HelperCard
    is_recommended: bool


class FeedPage(Page):
    """The first page starts with all recommended helpers, even if they exceed `limit`."""

    items: list[FeedItem]
