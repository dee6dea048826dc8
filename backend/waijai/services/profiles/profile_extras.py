"""Reads the optional facts of a helper's profile."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.past_job import PastJob
from waijai.schemas.profile_extras import PastJobResponse, ProfileExtras
from waijai.services.common.statements import AnyRow

PAST_JOBS_STATEMENT = (
    select(PastJob)
    .where(PastJob.helper_id == bindparam("helper_id"))
    .order_by(PastJob.end_year.desc(), PastJob.start_year.desc(), PastJob.id)
)


def load_profile_extras(profile: HelperProfile | AnyRow) -> ProfileExtras:
    """Omit what a later change of the profile's languages or district has made redundant."""
    return ProfileExtras(
        available_from=profile.available_from,
        weekdays=profile.weekdays,
        language_levels={
            code: level
            for code, level in profile.language_levels.items()
            if code in profile.languages
        },
        child_ages=profile.child_ages,
        pets=profile.pets,
        travel_districts=[code for code in profile.travel_districts if code != profile.district],
        bio=profile.bio,
        bio_translations=profile.bio_translations,
        past_jobs=[PastJobResponse.model_validate(job) for job in fetch_past_jobs(profile.user_id)],
    )


def fetch_past_jobs(helper_id: UUID) -> Sequence[PastJob]:
    return db.session.scalars(PAST_JOBS_STATEMENT, {"helper_id": helper_id}).all()
