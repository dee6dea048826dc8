from uuid import UUID

from waijai.enums import Language
from waijai.schemas.base import Schema
from waijai.schemas.helper_cards import HelperCard
from waijai.schemas.job_posts import JobHeadline


class RecommendationMatch(Schema):
    score: int
    is_same_district: bool
    is_within_budget: bool
    shared_languages: list[Language]


class Recommendation(Schema):
    helper: HelperCard
    match: RecommendationMatch


class ReferencePost(JobHeadline):
    """The job post whose district and salary range the helpers were scored against."""

    id: UUID


class RecommendationList(Schema):
    """Best first."""

    items: list[Recommendation]
    # `reference_post` is null until the family posts a job.
    reference_post: ReferencePost | None


class RecommendationReasonResponse(Schema):
    # `reason` is null when the translator is unavailable.
    reason: str | None
