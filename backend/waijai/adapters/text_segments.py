"""Splits a text that would not fit a model's context together with its translation."""

import regex

# The split points are, in order of preference: a line's end, a sentence's end, a space, and the
# start of a character that is not a combining mark. (?r) searches from the end.
BOUNDARIES = [
    regex.compile(f"(?r){pattern}")
    for pattern in (
        r"\n",
        r"[.!?]\s|[。！？။]",
        r"\s",
        r"[^\u200d\u1039](?=[^\p{M}\u200d])",
        r"(?s).",
    )
]


def split_text(text: str, max_segment_bytes: int) -> list[str]:
    """Return segments of at most `max_segment_bytes` in UTF-8, whose concatenation is `text`."""
    segments = []
    while len(text.encode()) > max_segment_bytes:
        prefix = text.encode()[:max_segment_bytes].decode(errors="ignore")
        matches = (boundary.search(prefix, pos=len(prefix) // 2) for boundary in BOUNDARIES)
        end_index = next(match.end() for match in matches if match)
        segments.append(text[:end_index])
        text = text[end_index:]
    return [*segments, text]
