"""Changes the optional facts of a helper's profile. They apply at once."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete

from waijai.clock import get_bangkok_date
from waijai.errors import ConflictError, InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.past_job import PastJob
from waijai.models.user import User
from waijai.schemas.helper_profiles import OwnHelperProfile
from waijai.schemas.profile_extras import PastJobInput, ProfileExtrasInput
from waijai.services.common.text_masking import mask_contact_details, require_expected_text
from waijai.services.profiles.helper_profiles import (
    MIN_WORKING_AGE,
    consume_listing_change_limit,
    lock_own_profile,
    publish_own_profile,
)
from waijai.services.profiles.listing_events import publish_listing_change
from waijai.services.profiles.profile_extras import fetch_past_jobs
from waijai.transactions import transaction

MAX_PAST_JOB_COUNT = 5


@transaction()
def update_extras(user: User, extras_input: ProfileExtrasInput) -> OwnHelperProfile:
    profile = _lock_submitted_profile(user)
    values = extras_input.model_dump(by_alias=False, exclude_unset=True, exclude={"expected_text"})
    if "bio" in values:
        values["bio"] = _mask_text(extras_input.bio, extras_input.expected_text)
        if values["bio"] != profile.bio:
            values["bio_translations"] = {}
    _apply_changes(user, profile, values)
    return publish_own_profile(profile)


@transaction()
def save_past_job(user: User, job_id: UUID, job_input: PastJobInput) -> OwnHelperProfile:
    """Create the job with the client's `job_id`, or replace it."""
    profile = _lock_submitted_profile(user)
    job = db.session.get(PastJob, job_id)
    if job is not None and job.helper_id != user.id:
        raise NotFoundError(f"job_id={job_id} belongs to another helper")
    _validate_years(profile, job_input)
    if job is None:
        if len(fetch_past_jobs(user.id)) >= MAX_PAST_JOB_COUNT:
            raise ConflictError("too_many_past_jobs", f"{MAX_PAST_JOB_COUNT=} is reached")
        job = PastJob(id=job_id, helper_id=user.id)

    values = job_input.model_dump(by_alias=False, exclude={"expected_text"})
    values["description"] = _mask_text(job_input.description, job_input.expected_text)
    if values["description"] != job.description:
        values["description_translations"] = {}
    _apply_changes(user, job, values)
    db.session.add(job)
    return publish_own_profile(profile)


@transaction()
def delete_past_job(user: User, job_id: UUID) -> OwnHelperProfile:
    """A retry succeeds, since a missing job is the desired state."""
    profile = lock_own_profile(user)
    statement = delete(PastJob).filter_by(id=job_id, helper_id=user.id).returning(PastJob.id)
    if db.session.scalar(statement) is not None:
        publish_listing_change(user.id)
    return publish_own_profile(profile)


def _lock_submitted_profile(user: User) -> HelperProfile:
    profile = lock_own_profile(user)
    if profile.verify_status == "draft":
        raise NotFoundError(f"helper_id={user.id} has no submitted profile")
    return profile


def _mask_text(text: str, expected_text: str | None) -> str:
    masked_text = mask_contact_details(text)
    require_expected_text(masked_text, expected_text)
    return masked_text


def _apply_changes(user: User, record: HelperProfile | PastJob, values: dict[str, object]) -> None:
    """A retry changes nothing, so it is neither counted nor announced."""
    if all(getattr(record, name) == value for name, value in values.items()):
        return
    consume_listing_change_limit(user)
    for name, value in values.items():
        setattr(record, name, value)
    publish_listing_change(user.id)


def _validate_years(profile: HelperProfile, job_input: PastJobInput) -> None:
    current_year = get_bangkok_date().year
    earliest_years = {
        "start_year": (profile.birth_year or 0) + MIN_WORKING_AGE,
        "end_year": job_input.start_year,
    }
    for name, earliest_year in earliest_years.items():
        year = getattr(job_input, name)
        if not earliest_year <= year <= current_year:
            message = f"{name}={year} is outside {earliest_year} to {current_year}"
            raise InvalidInputError("invalid_input", message, {to_camel(name): [message]})
