"""Thailand's public holidays, under keys that the app's catalogues name."""

from collections.abc import Mapping
from datetime import date
from functools import cache
from typing import Literal

from holidays import country_holidays

HolidayKey = Literal[
    "new_year", "makha_bucha", "chakri", "songkran", "labour", "coronation", "visakha_bucha",
    "queens_birthday", "asarnha_bucha", "buddhist_lent", "kings_birthday", "mothers_day",
    "bhumibol_memorial", "chulalongkorn", "fathers_day", "constitution", "new_years_eve", "special",
]  # fmt: skip

# By month and day.
FIXED_HOLIDAY_KEYS: dict[tuple[int, int], HolidayKey] = {
    (1, 1): "new_year",
    (4, 6): "chakri",
    (4, 13): "songkran",
    (4, 14): "songkran",
    (4, 15): "songkran",
    (5, 1): "labour",
    (5, 4): "coronation",
    (6, 3): "queens_birthday",
    (7, 28): "kings_birthday",
    (8, 12): "mothers_day",
    (10, 13): "bhumibol_memorial",
    (10, 23): "chulalongkorn",
    (12, 5): "fathers_day",
    (12, 10): "constitution",
    (12, 31): "new_years_eve",
}
# By the name in the holidays package.
LUNAR_HOLIDAY_KEYS: dict[str, HolidayKey] = {
    "Makha Bucha": "makha_bucha",
    "Visakha Bucha": "visakha_bucha",
    "Asarnha Bucha": "asarnha_bucha",
    "Buddhist Lent Day": "buddhist_lent",
}
CHILDRENS_DAY_NAME = "National Children's Day"
DEFAULT_HOLIDAY_KEYS: set[HolidayKey] = {
    "new_year", "makha_bucha", "chakri", "songkran", "labour", "visakha_bucha", "kings_birthday",
    "mothers_day", "chulalongkorn", "fathers_day", "new_years_eve",
}  # fmt: skip


@cache
def list_public_holidays(year: int) -> Mapping[date, HolidayKey]:
    calendar = country_holidays("TH", years=year, observed=False, language="en_US")
    return {
        day: _get_holiday_key(day, calendar.get_list(day))
        for day in sorted(calendar)
        if calendar[day] != CHILDRENS_DAY_NAME
    }


def list_default_holidays(year: int) -> list[date]:
    return [day for day, key in list_public_holidays(year).items() if key in DEFAULT_HOLIDAY_KEYS]


def _get_holiday_key(day: date, names: list[str]) -> HolidayKey:
    """Of two holidays on one date, a default one names it."""
    keys = [LUNAR_HOLIDAY_KEYS[name] for name in names if name in LUNAR_HOLIDAY_KEYS]
    if fixed_key := FIXED_HOLIDAY_KEYS.get((day.month, day.day)):
        keys.append(fixed_key)
    return max(keys, key=lambda key: key in DEFAULT_HOLIDAY_KEYS, default="special")
