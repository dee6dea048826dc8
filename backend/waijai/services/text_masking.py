"""Masks contact details and surnames in text that is shown to strangers."""

import re
from collections.abc import Iterable

MASK = "•••"
CONTACT_PATTERN = re.compile(
    r"""
    (?:https?://|www\.)[!-~]+                                    # a URL
    | [a-z0-9._+-]*@[a-z0-9._-]*[a-z0-9]                         # an email address or a handle
    | [a-z0-9.-]+\.(?:com|net|org|me|th|ee)(?![a-z])(?:/[!-~]*)? # a bare domain
    | (?:(?<![a-z])(?:line|wechat|telegram|facebook|fb|ig)|ไลน์)  # an id on a messaging service
      \s*(?:(?:id|ไอดี)(?![a-z])\s*[:\uff1a]?|[:\uff1a])\s*@?[a-z0-9._-]*[a-z0-9]
    | [+(]?\d(?:                                                 # a phone number, in any script,
      [\s().\u200b\u2010-\u2015\u2212\u30fc\uff08\uff09\uff0d-]{0,2}  # with any keyboard's dashes
      \d){8,}
    """,
    re.IGNORECASE | re.VERBOSE,
)
HAN_CHARACTER = re.compile("[\u4e00-\u9fff]")
# Han characters, their iteration mark and Hangul: scripts whose names start with the surname.
SURNAME_FIRST_CHARACTERS = re.compile("[\u4e00-\u9fff\u3005\uac00-\ud7a3]+")
# The space in "김 민수". A longer first word is a foreign given name, as in "엠마 스미스".
SPACE_AFTER_KOREAN_SURNAME = re.compile("(?<=^[\uac00-\ud7a3]) ")
SURNAME_TITLES = "先生|太太|夫人|女士|小姐|阿姨|一家|家|氏|様|さん|さま|씨|님|사장|사모|선생"
NAME_PUNCTUATION = re.compile("[-,.()/]")
KATAKANA_MIDDLE_DOT = "\u30fb"
# A dot, an underscore, or the capital letter in "EmmaClarke".
UNSPACED_SEPARATOR = re.compile("[._]|(?<=[a-z])(?=[A-Z])")
GENERIC_NAME_WORDS = {"family", "and", "de", "et", "van"}
# Thai, Lao, Burmese and CJK text has no spaces, so only Latin letters bound a word.
WORD_START = "(?:(?<![a-z])|(?-i:(?<=[a-z])(?=[A-Z])))"
WORD_END = "(?![a-z])"


def mask_private_details(text: str, display_names: Iterable[str]) -> str:
    masked_text = CONTACT_PATTERN.sub(MASK, text)
    for display_name in display_names:
        for pattern in _build_surname_patterns(display_name):
            masked_text = re.sub(pattern, MASK, masked_text, flags=re.IGNORECASE)
    return masked_text


def _build_surname_patterns(display_name: str) -> list[str]:
    display_name = SPACE_AFTER_KOREAN_SURNAME.sub("", display_name)
    words = display_name.replace(KATAKANA_MIDDLE_DOT, " ").split()
    if len(words) == 1:
        if match := SURNAME_FIRST_CHARACTERS.match(display_name):
            return _build_prefix_patterns(match.group())
        words = UNSPACED_SEPARATOR.split(display_name)
    return [WORD_START + re.escape(surname) + WORD_END for surname in _list_surnames(words)]


def _build_prefix_patterns(name: str) -> list[str]:
    """Match each prefix of `name`, the longest first, since its surname's length is unknown.

    The first character alone is often an ordinary word, so it counts only before a title.
    """
    prefixes = [f"{name[0]} ?{name[1:length]}" for length in range(len(name), 1, -1)]
    return [*prefixes, f"{name[0]}(?= ?(?:{SURNAME_TITLES}))"]


def _list_surnames(words: list[str]) -> list[str]:
    """Return each word after the first, or the first word of a name in Han characters."""
    if len(words) > 1 and HAN_CHARACTER.match(words[0]):
        return words[:1]
    parts = [part for word in words[1:] for part in NAME_PUNCTUATION.split(word)]
    return [part for part in parts if len(part) > 1 and part.lower() not in GENERIC_NAME_WORDS]
