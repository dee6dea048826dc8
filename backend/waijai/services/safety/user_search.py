"""Finds members by the start of their email address or of any words of their name."""

import re
import unicodedata

from sqlalchemy import ColumnElement, any_, cast, func, select, union_all
from sqlalchemy.dialects.postgresql import TSQUERY

from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User

# The SQL function split_name_words splits at the same characters. It returns a name's words, and
# the whole name without separators.
WORD_SEPARATOR = re.compile(r"[\s\u200b\u30fb\u00b7.,()/_-]+")
MAX_WORD_LENGTH = 60


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    text = unicodedata.normalize("NFKC", search_text)
    name_query = cast(func.lower(_build_name_query(text)), TSQUERY)
    name_matches = (
        select(profile.user_id).where(
            func.split_name_words(profile.display_name).bool_op("@@")(name_query)
        )
        for profile in (FamilyProfile, HelperProfile)
    )
    email_matches = (
        select(User.id).where(User.email.startswith(text.lower(), autoescape=True)).correlate(None)
    )
    # As an array, the matches are found first; as a join, PostgreSQL may scan every user.
    return User.id == any_(func.array(union_all(email_matches, *name_matches).scalar_subquery()))


def _build_name_query(text: str) -> str:
    """Match each word in any order, or all of them joined, as in a name without spaces."""
    words = [word for word in WORD_SEPARATOR.split(text) if word] or [text]
    return f"{' & '.join(map(_build_prefix_term, words))} | {_build_prefix_term(''.join(words))}"


def _build_prefix_term(word: str) -> str:
    escaped_word = re.sub(r"(['\\])", r"\\\1", word[:MAX_WORD_LENGTH])
    return f"'{escaped_word}':*"
