"""A guide child's age, from its birth month or from the years that release 1.0.0 asks for."""

from datetime import date

from waijai.clock import get_bangkok_date
from waijai.errors import InvalidInputError
from waijai.models.guide_entry import GuideEntry
from waijai.schemas.guides import MAX_CHILD_AGE_YEARS, GuideChildInput


def get_age_years(entry: GuideEntry) -> int | None:
    return _count_years_since(entry.birth_month) if entry.birth_month else entry.age_years


def resolve_age_columns(entry: GuideEntry, fields: GuideChildInput) -> dict[str, object]:
    """Return the values of `birth_month` and `age_years` to store."""
    if fields.birth_month is None:
        if fields.age_years is None:
            raise _build_error("birth_month and age_years are both missing")
        # Release 1.0.0's app sends the age that it read, which must not erase the birth month.
        is_unchanged = fields.age_years == get_age_years(entry)
        birth_month = entry.birth_month if is_unchanged else None
        return {"birth_month": birth_month, "age_years": fields.age_years}

    birth_month = fields.birth_month.replace(day=1)
    age_years = _count_years_since(birth_month)
    if birth_month != entry.birth_month and not 0 <= age_years <= MAX_CHILD_AGE_YEARS:
        raise _build_error(f"birth_month={birth_month} gives age_years={age_years}")
    return {"birth_month": birth_month, "age_years": age_years}


def _count_years_since(month: date) -> int:
    today = get_bangkok_date()
    return today.year - month.year - (today.month < month.month)


def _build_error(message: str) -> InvalidInputError:
    return InvalidInputError("invalid_input", message, {"birthMonth": [message]})
