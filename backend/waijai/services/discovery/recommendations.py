"""Scores helpers for a family and finds the best ten.

Helpers that meet the same criteria form a tier, in which only experience and id decide the rank.
An index yields a tier in that order, so reading the tiers best first finds the exact top ten
without scoring every helper.
"""

from dataclasses import dataclass
from functools import cache
from itertools import product
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, false, func, select, true

from waijai.enums import Language
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.schemas.recommendations import (
    Recommendation,
    RecommendationList,
    RecommendationMatch,
    ReferencePost,
)
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.discovery.helper_cards import (
    CARD_COLUMNS,
    FAMILY_ID,
    FEED_CONDITION,
    HelperRow,
    build_helper_card,
)

RECOMMENDATION_COUNT = 10
DISTRICT_POINTS = 40
BUDGET_POINTS = 30
LANGUAGE_POINTS = 20
MAX_EXPERIENCE_POINTS = 10

IS_SAME_DISTRICT = HelperProfile.district == bindparam("district")
IS_WITHIN_BUDGET = HelperProfile.salary_thb.between(
    bindparam("salary_min"), bindparam("salary_max")
)
HAS_SHARED_LANGUAGE = HelperProfile.languages.overlap(bindparam("languages"))
SCORE = (
    case((IS_SAME_DISTRICT, DISTRICT_POINTS), else_=0)
    + case((IS_WITHIN_BUDGET, BUDGET_POINTS), else_=0)
    + case((HAS_SHARED_LANGUAGE, LANGUAGE_POINTS), else_=0)
    + func.least(HelperProfile.experience_years, MAX_EXPERIENCE_POINTS)
)
# A comparison with a null parameter, for a family without a post or a district, counts as false.
SCORED_HELPERS = select(
    *CARD_COLUMNS,
    SCORE.label("score"),
    func.coalesce(IS_SAME_DISTRICT, false()).label("is_same_district"),
    func.coalesce(IS_WITHIN_BUDGET, false()).label("is_within_budget"),
)

# `REFERENCE_POST` is the latest open post, or the latest one if none is open.
REFERENCE_POST = (
    select(
        *(getattr(JobPost, name) for name in ReferencePost.model_fields),
        JobPost.district,
        JobPost.salary_min,
        JobPost.salary_max,
    )
    .where(JobPost.family_id == FAMILY_ID)
    .order_by((JobPost.status == "open").desc(), JobPost.created_at.desc())
    .limit(1)
    .subquery()
)


@dataclass(frozen=True)
class Preferences:
    """The parameters of the scoring statements, and the post that they come from."""

    family_id: UUID
    district: str | None
    salary_min: int | None
    salary_max: int | None
    languages: list[Language]
    reference_post: ReferencePost | None


@dataclass(frozen=True)
class Tier:
    needs_district: bool
    needs_budget: bool
    needs_language: bool

    @property
    def max_score(self) -> int:
        return (
            DISTRICT_POINTS * self.needs_district
            + BUDGET_POINTS * self.needs_budget
            + LANGUAGE_POINTS * self.needs_language
            + MAX_EXPERIENCE_POINTS
        )


TIERS = sorted(
    (Tier(*needs) for needs in product([True, False], repeat=3)),
    key=lambda tier: tier.max_score,
    reverse=True,
)


def list_recommendations(family: User, filters: FeedFilters) -> RecommendationList:
    preferences = _load_preferences(family)
    return RecommendationList(
        items=[
            Recommendation(helper=build_helper_card(row), match=_build_match(row, preferences))
            for row in _find_top_rows(preferences, filters)
        ],
        reference_post=preferences.reference_post,
    )


def find_recommended_helpers(family: User, filters: FeedFilters) -> list[HelperRow]:
    """Return the top ten, best first, as rows that have CARD_COLUMNS."""
    return _find_top_rows(_load_preferences(family), filters)


def compute_match(family: User, helper_id: UUID) -> RecommendationMatch:
    preferences = _load_preferences(family)
    statement = SCORED_HELPERS.where(HelperProfile.user_id == helper_id)
    row = db.session.execute(statement, vars(preferences)).one()
    return _build_match(row, preferences)


def _load_preferences(family: User) -> Preferences:
    statement = (
        select(REFERENCE_POST, FamilyProfile.district.label("family_district"))
        .outerjoin_from(FamilyProfile, REFERENCE_POST, true())
        .where(FamilyProfile.user_id == FAMILY_ID)
    )
    row = db.session.execute(statement, {"family_id": family.id}).one()
    return Preferences(
        family_id=family.id,
        district=row.district or row.family_district,
        salary_min=row.salary_min,
        salary_max=row.salary_max,
        languages=[family.chat_lang, family.ui_lang],
        reference_post=ReferencePost.model_validate(row._asdict()) if row.id else None,
    )


def _find_top_rows(preferences: Preferences, filters: FeedFilters) -> list[HelperRow]:
    conditions = build_filter_conditions(filters)
    top_rows: list[HelperRow] = []
    for tier in TIERS:
        if len(top_rows) == RECOMMENDATION_COUNT and top_rows[-1].score > tier.max_score:
            break
        if tier.needs_budget and preferences.salary_min is None:
            continue
        statement = _build_tier_statement(tier).where(*conditions)
        tier_rows = db.session.execute(statement, vars(preferences))
        rows_by_id = {row.user_id: row for row in (*top_rows, *tier_rows)}
        top_rows = sorted(rows_by_id.values(), key=_get_rank_key)[:RECOMMENDATION_COUNT]
    return top_rows


def _get_rank_key(row: HelperRow) -> tuple[int, int, UUID]:
    return -row.score, -row.experience_years, row.user_id


@cache
def _build_tier_statement(tier: Tier) -> Select[*tuple[Any, ...]]:
    """Select the ten most experienced helpers that meet at least the criteria of `tier`."""
    return (
        SCORED_HELPERS.where(
            FEED_CONDITION,
            IS_SAME_DISTRICT if tier.needs_district else true(),
            IS_WITHIN_BUDGET if tier.needs_budget else true(),
            HAS_SHARED_LANGUAGE if tier.needs_language else true(),
        )
        .order_by(HelperProfile.experience_years.desc(), HelperProfile.user_id)
        .limit(RECOMMENDATION_COUNT)
    )


def _build_match(row: HelperRow, preferences: Preferences) -> RecommendationMatch:
    return RecommendationMatch(
        score=row.score,
        is_same_district=row.is_same_district,
        is_within_budget=row.is_within_budget,
        shared_languages=[code for code in row.languages if code in preferences.languages],
    )
