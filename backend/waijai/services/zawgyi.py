"""Converts Zawgyi, a legacy Burmese encoding that reuses the Myanmar Unicode block."""

import re
from functools import cache

from icu import Transliterator
from myanmartools import ZawgyiDetector

# Converting text that is already Unicode corrupts it, so the threshold is high.
MIN_ZAWGYI_PROBABILITY = 0.95
MYANMAR_CHARACTER = re.compile("[\u1000-\u109f]")


def convert_zawgyi(text: str) -> str:
    """Return the Unicode form of `text` if it is Zawgyi, otherwise `text` unchanged."""
    if MYANMAR_CHARACTER.search(text) is None:
        return text
    if _load_detector().get_zawgyi_probability(text) <= MIN_ZAWGYI_PROBABILITY:
        return text
    return str(_load_transliterator().transliterate(text))


@cache
def _load_detector() -> ZawgyiDetector:
    return ZawgyiDetector()


@cache
def _load_transliterator() -> Transliterator:
    return Transliterator.createInstance("Zawgyi-my")
