"""The feed's filters as SQL conditions on `HelperProfile`."""

from sqlalchemy import ColumnElement

from waijai.models.helper_profile import HelperProfile
from waijai.schemas.feed import FeedFilters


def build_filter_conditions(filters: FeedFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.role_type:
        conditions.append(HelperProfile.role_type.in_([filters.role_type, "both"]))
    if filters.live_in:
        conditions.append(HelperProfile.live_in.in_([filters.live_in, "either"]))
    if filters.salary_min:
        conditions.append(HelperProfile.salary_thb >= filters.salary_min)
    if filters.salary_max:
        conditions.append(HelperProfile.salary_thb <= filters.salary_max)
    if filters.districts:
        conditions.append(HelperProfile.district.in_(filters.districts))
    if filters.languages:
        conditions.append(HelperProfile.languages.overlap(filters.languages))
    if filters.skills:
        conditions.append(HelperProfile.skills.contains(filters.skills))
    return conditions
