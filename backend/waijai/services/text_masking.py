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
NAME_PUNCTUATION = re.compile("[-,.()/]")
KATAKANA_MIDDLE_DOT = "\u30fb"
GENERIC_NAME_WORDS = {"family", "and", "de", "et", "van"}


def mask_private_details(text: str, display_names: Iterable[str]) -> str:
    masked_text = CONTACT_PATTERN.sub(MASK, text)
    for display_name in display_names:
        for surname in _list_surnames(display_name):
            # Thai, Lao, Burmese and CJK text has no spaces, so only Latin letters bound a word.
            pattern = rf"(?<![a-z]){re.escape(surname)}(?![a-z])"
            masked_text = re.sub(pattern, MASK, masked_text, flags=re.IGNORECASE)
    return masked_text


def _list_surnames(display_name: str) -> list[str]:
    """Return each word after the first, or the first word of a name in Han characters."""
    words = display_name.replace(KATAKANA_MIDDLE_DOT, " ").split()
    if len(words) > 1 and HAN_CHARACTER.match(display_name):
        return words[:1]
    parts = [part for word in words[1:] for part in NAME_PUNCTUATION.split(word)]
    return [part for part in parts if len(part) > 1 and part.lower() not in GENERIC_NAME_WORDS]
