from waijai.enums import Language
from waijai.schemas.base import Schema
from waijai.schemas.helper_cards import HelperCard


class RecommendationMatch(Schema):
    score: int
    is_same_district: bool
    is_within_budget: bool
    shared_languages: list[Language]


class Recommendation(Schema):
    helper: HelperCard
    match: RecommendationMatch


class RecommendationList(Schema):
    """Best first."""

    items: list[Recommendation]
    # False until the family posts a job, whose salary range is the budget.
    has_budget: bool


class RecommendationReasonResponse(Schema):
    # Null when the translator is unavailable.
    reason: str | None
