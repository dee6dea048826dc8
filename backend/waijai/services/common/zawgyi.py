"""Converts Zawgyi, a legacy Burmese encoding that reuses the Myanmar Unicode block."""

import re
from functools import cache

from icu import Transliterator
from myanmartools import ZawgyiDetector

# Converting text that is already Unicode corrupts it, so the threshold is high.
MIN_ZAWGYI_PROBABILITY = 0.95
MYANMAR_RUN = re.compile("[\u1000-\u109f]+")

# Zawgyi writes the asat with Unicode's virama, U+1039, so the two are told apart by the next
# letter: Burmese stacks only consonants of one group. Writers often type U+1025 for U+1009.
CONSONANT_GROUPS = (
    "\u1000-\u1004",
    "\u1005-\u100a\u1025",
    "\u100b-\u100f",
    "\u1010-\u1014",
    "\u1015-\u1019",
    "\u101c",
    "\u101e",
    "\u1020",
)
STACK = "|".join(f"[{group}]\u1039[{group}]" for group in CONSONANT_GROUPS)
# `SYLLABLE` follows the character order of Unicode Technical Note 11.
SYLLABLE = re.compile(
    rf"""
    (?:\u1004\u103a\u1039)?                                  # kinzi
    (?:{STACK}|\u101f\u1039\u1019|[\u1000-\u1021\u1023-\u1027\u1029\u102a\u103f])
    \u103a?                                                  # asat
    \u103b?\u103c?\u103d?\u103e?                             # medials
    \u1031?[\u102d\u102e\u1032]?[\u102f\u1030]?[\u102b\u102c]?  # vowels
    \u1036?(?:\u1037\u103a?|\u103a\u1037?)?\u1038?           # finals and tones
    | [\u1040-\u104f]\u1038?                                 # digits, punctuation and symbols
    """,
    re.VERBOSE,
)


def convert_zawgyi(text: str) -> str:
    """Return the Unicode form of `text` if it is Zawgyi, otherwise `text` unchanged."""
    # The detector is statistical, and rates some short Unicode words as Zawgyi.
    if _is_well_formed_unicode(text):
        return text
    if _load_detector().get_zawgyi_probability(text) <= MIN_ZAWGYI_PROBABILITY:
        return text
    return str(_load_transliterator().transliterate(text))


def _is_well_formed_unicode(text: str) -> bool:
    return MYANMAR_RUN.search(SYLLABLE.sub("", text)) is None


@cache
def _load_detector() -> ZawgyiDetector:
    return ZawgyiDetector()


@cache
def _load_transliterator() -> Transliterator:
    return Transliterator.createInstance("Zawgyi-my")
