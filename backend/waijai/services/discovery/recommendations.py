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

from sqlalchemy import Select, and_, any_, bindparam, case, false, func, select, true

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
from waijai.services.access.entitlements import build_paywalled_condition
from waijai.services.discovery.feed_filters import (
    build_filter_parameters,
    build_unbound_conditions,
)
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
    bindparam("budget_min"), bindparam("budget_max")
)
HAS_SHARED_LANGUAGE = HelperProfile.languages.overlap(bindparam("family_languages"))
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
PREFERENCES_STATEMENT = (
    select(
        REFERENCE_POST,
        FamilyProfile.district.label("family_district"),
        build_paywalled_condition(FAMILY_ID).label("is_paywalled"),
    )
    .outerjoin_from(FamilyProfile, REFERENCE_POST, true())
    .where(FamilyProfile.user_id == FAMILY_ID)
)
MATCH_STATEMENT = SCORED_HELPERS.where(HelperProfile.user_id == bindparam("helper_id"))


@dataclass(frozen=True)
class Preferences:
    """The parameters of the scoring statements, and the post that they come from."""

    family_id: UUID
    district: str | None
    budget_min: int | None
    budget_max: int | None
    family_languages: list[Language]
    reference_post: ReferencePost | None
    is_paywalled: bool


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
    """Return the top ten, best first, as rows that have CARD_COLUMNS, or none if paywalled."""
    preferences = _load_preferences(family)
    return [] if preferences.is_paywalled else _find_top_rows(preferences, filters)


def compute_match(family: User, helper_id: UUID) -> RecommendationMatch:
    preferences = _load_preferences(family)
    row = db.session.execute(MATCH_STATEMENT, {**vars(preferences), "helper_id": helper_id}).one()
    return _build_match(row, preferences)


def _load_preferences(family: User) -> Preferences:
    row = db.session.execute(PREFERENCES_STATEMENT, {"family_id": family.id}).one()
    return Preferences(
        family_id=family.id,
        district=row.district or row.family_district,
        budget_min=row.salary_min,
        budget_max=row.salary_max,
        family_languages=[family.chat_lang, family.ui_lang],
        reference_post=ReferencePost.model_validate(row._asdict()) if row.id else None,
        is_paywalled=row.is_paywalled,
    )


def _find_top_rows(preferences: Preferences, filters: FeedFilters) -> list[HelperRow]:
    filter_parameters = build_filter_parameters(filters)
    top_rows: list[HelperRow] = []
    for tier in TIERS:
        if len(top_rows) == RECOMMENDATION_COUNT and top_rows[-1].score > tier.max_score:
            break
        if tier.needs_budget and preferences.budget_min is None:
            continue
        statement = _build_tier_statement(tier, *filter_parameters)
        tier_rows = db.session.execute(statement, vars(preferences) | filter_parameters)
        rows_by_id = {row.user_id: row for row in (*top_rows, *tier_rows)}
        top_rows = sorted(rows_by_id.values(), key=_get_rank_key)[:RECOMMENDATION_COUNT]
    return top_rows


def _get_rank_key(row: HelperRow) -> tuple[int, int, UUID]:
    return -row.score, -row.experience_years, row.user_id


@cache
def _build_tier_statement(tier: Tier, *filter_names: str) -> Select[*tuple[Any, ...]]:
    """Select the ten most experienced helpers that meet at least the criteria of `tier`."""
    conditions = [
        IS_WITHIN_BUDGET if tier.needs_budget else true(),
        HAS_SHARED_LANGUAGE if tier.needs_language else true(),
        *build_unbound_conditions(filter_names),
    ]
    if tier.needs_district:
        # IS TRUE keeps the other indexes out of the plan, so it is the same for all values.
        conditions = [IS_SAME_DISTRICT, and_(*conditions).is_(true())]
    # This selects only columns of the ranking indexes, so a skipped helper costs no table read.
    top_ids = (
        select(HelperProfile.user_id)
        .where(FEED_CONDITION, *conditions)
        .order_by(HelperProfile.experience_years.desc(), HelperProfile.user_id)
        .limit(RECOMMENDATION_COUNT)
        .correlate(None)
    )
    is_top_helper = HelperProfile.user_id == any_(func.array(top_ids.scalar_subquery()))
    return SCORED_HELPERS.where(is_top_helper).execution_options(
        needs_custom_plan=not tier.needs_district
    )


def _build_match(row: HelperRow, preferences: Preferences) -> RecommendationMatch:
    return RecommendationMatch(
        score=row.score,
        is_same_district=row.is_same_district,
        is_within_budget=row.is_within_budget,
        shared_languages=[code for code in row.languages if code in preferences.family_languages],
    )
