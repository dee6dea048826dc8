"""The feed's filters as SQL conditions on `HelperProfile`."""

from collections.abc import Callable, Iterable
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, any_, bindparam, literal

from waijai.clock import get_bangkok_date
from waijai.models.helper_profile import HelperProfile
from waijai.schemas.feed import FeedFilters

# `CONDITION_BUILDERS` builds the condition of each field of `FeedFilters` from its parameter.
CONDITION_BUILDERS: dict[str, Callable[[BindParameter[Any]], ColumnElement[bool]]] = {
    "role_type": lambda value: HelperProfile.role_type.in_([value, literal("both")]),
    "live_in": lambda value: HelperProfile.live_in.in_([value, literal("either")]),
    "salary_min": lambda value: HelperProfile.salary_thb >= value,
    "salary_max": lambda value: HelperProfile.salary_thb <= value,
    "available_by": lambda value: (
        HelperProfile.available_from.is_(None) | (HelperProfile.available_from <= value)
    ),
    "districts": lambda values: (
        (HelperProfile.district == any_(values)) | HelperProfile.travel_districts.overlap(values)
    ),
    "languages": HelperProfile.languages.overlap,
    "skills": HelperProfile.skills.contains,
}


def build_filter_parameters(filters: FeedFilters) -> dict[str, Any]:
    """Return the value of each filter that is set, by field name."""
    parameters = {name: value for name in CONDITION_BUILDERS if (value := getattr(filters, name))}
    if filters.available_by:
        # The app stores its filters, so the date may have passed.
        parameters["available_by"] = max(filters.available_by, get_bangkok_date())
    return parameters


def build_unbound_conditions(filter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    """Build conditions for a prebuilt statement, which takes `build_filter_parameters`."""
    return [CONDITION_BUILDERS[name](bindparam(name)) for name in filter_names]


def build_filter_conditions(filters: FeedFilters) -> list[ColumnElement[bool]]:
    return [
        CONDITION_BUILDERS[name](bindparam(name, value))
        for name, value in build_filter_parameters(filters).items()
    ]
