"""Creates a new helper for a browser test."""

from datetime import date
from uuid import uuid4

from apiflask import APIBlueprint
from pydantic import Field

from dev.helper_accounts import create_sample_helper
from dev.routes.logins import sign_in_sample_user
from waijai.enums import Language, LiveIn, RoleType, Skill, UiLanguage, VerifyStatus
from waijai.schemas.base import Schema
from waijai.schemas.me import SignInResult

blueprint = APIBlueprint("dev_sample_helpers", __name__)


class SampleHelperInput(Schema):
    """A null field takes the default of `create_sample_helper`."""

    display_name: str = "Mali"
    language: UiLanguage | None = None
    verify_status: VerifyStatus | None = None
    portrait_number: int | None = Field(default=None, ge=1, le=15)
    birth_year: int | None = None
    role_type: RoleType | None = None
    skills: list[Skill] | None = None
    languages: list[Language] | None = None
    experience_years: int | None = None
    salary_thb: int | None = None
    live_in: LiveIn | None = None
    district: str | None = None
    is_paused: bool | None = None
    work_permit_expires_on: date | None = None


@blueprint.post("/helpers")
@blueprint.input(SampleHelperInput)
@blueprint.output(SignInResult)
def create_test_helper(json_data: SampleHelperInput) -> SignInResult:
    values = json_data.model_dump(by_alias=False, exclude_none=True)
    return sign_in_sample_user(create_sample_helper(uuid4().hex, **values))
