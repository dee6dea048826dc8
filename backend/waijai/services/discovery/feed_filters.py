"""The feed's filters as SQL conditions on `HelperProfile`."""

from sqlalchemy import ColumnElement

from waijai.clock import get_bangkok_date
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
    if filters.available_by:
        # The app stores its filters, so the date may have passed.
        start_date = max(filters.available_by, get_bangkok_date())
        available_from = HelperProfile.available_from
        conditions.append(available_from.is_(None) | (available_from <= start_date))
    if filters.districts:
        conditions.append(
            HelperProfile.district.in_(filters.districts)
            | HelperProfile.travel_districts.overlap(filters.districts)
        )
    if filters.languages:
        conditions.append(HelperProfile.languages.overlap(filters.languages))
    if filters.skills:
        conditions.append(HelperProfile.skills.contains(filters.skills))
    return conditions
