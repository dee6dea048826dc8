import json
import re

import pytest
from pydantic.alias_generators import to_snake

# "race" counts only as a whole word, and an underscore ends a word.
PROTECTED_WORD = re.compile(
    r"nationalit|citizenship|ethnic|religio|racial|(?<![a-z])races?(?![a-z])"
)


def find_protected_words(text):
    return PROTECTED_WORD.findall(to_snake(text))


@pytest.mark.parametrize("name", ["race", "helperRace", "raceFilter", "helper_race", "isReligious"])
def test_protected_word_is_found_in_a_compound_name(name):
    assert len(find_protected_words(name)) == 1


@pytest.mark.parametrize("name", ["gracePeriodEnd", "traceId"])
def test_word_that_only_contains_race_is_allowed(name):
    assert find_protected_words(name) == []


def test_api_has_no_field_or_filter_for_nationality_race_or_religion(app):
    assert find_protected_words(json.dumps(app.extensions["openapi_document"])) == []
