"""Input field types that several resources share."""

import re
from typing import Annotated

import regex
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

# PostgreSQL cannot store NUL or a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
BLANK_CHARACTERS = " \t\r\n\f\v\u00a0\u200b\u202f\u2060\u3000\ufeff"
# The last three, which have no such property, are a blank Braille cell, the object replacement
# character and a null note head.
VISIBLE_CHARACTER = regex.compile(
    r"[^\p{White_Space}\p{Control}\p{Default_Ignorable_Code_Point}\u2800\ufffc\U0001d159]"
)


def clean_text(value: object) -> object:
    """Trim `value`. A text without a visible character becomes empty."""
    if not isinstance(value, str):
        return value
    text = UNSTORABLE_CHARACTERS.sub("", value).strip(BLANK_CHARACTERS)
    return text if VISIBLE_CHARACTER.search(text) else ""


def split_commas(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


CleanText = Annotated[str, BeforeValidator(clean_text)]
DisplayName = Annotated[CleanText, Field(min_length=1, max_length=60)]
Title = Annotated[CleanText, Field(min_length=1, max_length=120)]
Note = Annotated[CleanText, Field(max_length=1000)]
SalaryThb = Annotated[int, Field(ge=1_000, le=1_000_000)]
# `SalaryBoundThb` is a limit of a salary filter, which may lie below any valid salary.
SalaryBoundThb = Annotated[int, Field(ge=0, le=1_000_000)]
# Bangkok's 50 districts have the codes 1001 to 1050.
DistrictCode = Annotated[str, StringConstraints(pattern=r"^10(0[1-9]|[1-4][0-9]|50)$")]
# `COMMA_SEPARATED` marks a list in a query string, whose items are separated by commas.
COMMA_SEPARATED = BeforeValidator(split_commas)
SORTED_UNIQUE = AfterValidator(lambda values: sorted(set(values)))
