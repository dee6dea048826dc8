"""Input field types that several resources share."""

import re
from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

# PostgreSQL cannot store NUL or a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
BLANK_CHARACTERS = " \t\r\n\f\v\u00a0\u200b\u202f\u2060\u3000\ufeff"


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return UNSTORABLE_CHARACTERS.sub("", value).strip(BLANK_CHARACTERS)


def split_commas(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


CleanText = Annotated[str, BeforeValidator(clean_text)]
DisplayName = Annotated[CleanText, Field(min_length=1, max_length=60)]
Title = Annotated[CleanText, Field(min_length=1, max_length=120)]
Note = Annotated[CleanText, Field(max_length=1000)]
SalaryThb = Annotated[int, Field(ge=1, le=1_000_000)]
# Bangkok's 50 districts have the codes 1001 to 1050.
DistrictCode = Annotated[str, StringConstraints(pattern=r"^10(0[1-9]|[1-4][0-9]|50)$")]
# Marks a list in a query string, whose items are separated by commas.
COMMA_SEPARATED = BeforeValidator(split_commas)
