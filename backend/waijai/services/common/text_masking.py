"""Finds and masks contact details in text that is shown to strangers."""

import re
import unicodedata
from collections.abc import Iterator

from linkify_it import LinkifyIt
from phonenumbers import Leniency, PhoneNumberMatch, PhoneNumberMatcher, is_valid_number

from waijai.errors import ConflictError

Span = tuple[int, int]

MASK = "•••"

# A number without a country code is parsed in each of these regions.
PHONE_REGIONS = ("TH", "MM", "LA", "KH", "PH", "JP", "CN", "FR", "GB", "US")
# A date has at most eight digits.
MIN_PHONE_DIGIT_COUNT = 9
# `AMOUNTS` matches a list or a range of amounts, as in "15000-16000".
AMOUNTS = re.compile(r"(?:[1-9]\d?[ .]?\d\d0(?:[ /-]+|$)){2,}")
# Japanese keyboards type the first for a hyphen and the second for a space.
SEPARATOR_ALIASES = {"\u30fc": "-", "\u30fb": " ", "\u2212": "-", "\u00b7": " "}

# The library's default includes every country's domain, which makes "kind.It was" a link.
TOP_LEVEL_DOMAINS = [
    "com", "net", "org", "info", "biz", "app", "xyz", "co", "io", "me", "ee", "ly", "gl",
    "th", "mm", "la", "kh", "ph", "jp", "cn", "fr", "uk",
]  # fmt: skip
NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")
WWW_ADDRESS_OR_HANDLE = re.compile(
    r"www\.[\w./-]*\w | [\w.+-]*@(?=[\w.-]*[a-z])[\w.-]{3,}\w", re.IGNORECASE | re.VERBOSE
)

ID_LABEL = r"(?:id(?![a-z])|ไอดี|ໄອດີ|账号|号|アイディー)"
MESSAGING_ID = re.compile(
    rf"""
    (?P<label_before>{ID_LABEL}\s*)?
    (?P<service>
        (?<![a-z])(?:line|whatsapp|wechat|telegram|viber|kakao(?:talk)?|skype|messenger
                    |facebook|fb|instagram|ig|tiktok)(?![a-z])
        | (?<!ออน)ไลน์ | เฟ[ซส](?:บุ๊[กค])? | ไอจี | ໄລນ໌ | လိုင်း | (?<!オン)ライン | 微信
    )
    (?P<label_after>\s*(?:の\s*)?{ID_LABEL})?
    \s*(?:(?P<colon>[:=])|is\s|est\s|คือ|ແມ່ນ|は|是)?\s*
    (?P<id>[a-z][a-z0-9._-]{{2,}}[a-z0-9])
    """,
    re.IGNORECASE | re.VERBOSE,
)
NON_WORD_CHARACTER = re.compile(r"[\d_]")
# The pattern matches "Bottom line:" or "Bottom Line:", as opposed to "her Line:" or "Line:".
NOUN_PHRASE_BEFORE_LINE = re.compile(
    r"\b(?!(?i:my|her|his|our|their|on|via|by|add) )[A-Za-z]+ [Ll]ine$"
)
# Thai, Lao, Burmese and CJK text has no spaces, so only Latin letters bound a name.
LATIN_LETTER = "[a-z\u00c0-\u024f]"

link_finder = LinkifyIt(options={"fuzzy_link": True}).tlds(TOP_LEVEL_DOMAINS)


def contains_contact_details(text: str) -> bool:
    return any(_find_contact_spans(text))


def mask_contact_details(text: str) -> str:
    """Replace phone numbers, email and web addresses, and messaging ids with `MASK`."""
    masked_text, end_index = "", 0
    for start, end in sorted(_find_contact_spans(text)):
        if start >= end_index:
            masked_text += text[end_index:start] + MASK
        end_index = max(end_index, end)
    return masked_text + text[end_index:]


def require_expected_text(published_text: str, expected_text: str | None) -> None:
    if expected_text is not None and expected_text != published_text:
        raise ConflictError(
            "text_masked",
            "the published text would differ from expected_text",
            {"publishedText": published_text},
        )


def mask_display_name(text: str, display_name: str) -> str:
    """Replace each occurrence of the whole `display_name`, in any case and spacing."""
    if not (words := display_name.split()):
        return text
    name_pattern = r"\s*".join(map(re.escape, words))
    pattern = f"(?<!{LATIN_LETTER}){name_pattern}(?!{LATIN_LETTER})"
    return re.sub(pattern, MASK, text, flags=re.IGNORECASE)


def _find_contact_spans(text: str) -> Iterator[Span]:
    normalized_text = "".join(map(_normalize_character, text))
    yield from _find_phone_spans(normalized_text)
    yield from _find_address_spans(normalized_text)
    yield from _find_messaging_id_spans(normalized_text)


def _normalize_character(character: str) -> str:
    """Return the ASCII form of a digit, separator or full-width character. Indexes are kept."""
    category = unicodedata.category(character)
    if category == "Nd":
        return str(unicodedata.decimal(character))
    if category == "Pd":
        return "-"
    if category in ("Zs", "Cf"):
        return " "
    compatible_form = unicodedata.normalize("NFKC", character)
    return compatible_form if len(compatible_form) == 1 else character


def _find_phone_spans(text: str) -> Iterator[Span]:
    text = text.translate(str.maketrans(SEPARATOR_ALIASES))
    for region in PHONE_REGIONS:
        for match in PhoneNumberMatcher(text, region, Leniency.POSSIBLE):
            if _is_phone_number(match):
                yield match.start, match.end


def _is_phone_number(match: PhoneNumberMatch) -> bool:
    if match.raw_string.startswith("+"):
        return True
    return (
        sum(map(str.isdigit, match.raw_string)) >= MIN_PHONE_DIGIT_COUNT
        and is_valid_number(match.number)
        and not AMOUNTS.fullmatch(match.raw_string)
    )


def _find_address_spans(text: str) -> Iterator[Span]:
    # In a script without spaces, the adjacent words would count as part of the address.
    ascii_text = NON_ASCII_CHARACTER.sub(" ", text)
    for link in link_finder.match(ascii_text) or []:
        yield link.index, link.last_index
    for match in WWW_ADDRESS_OR_HANDLE.finditer(ascii_text):
        yield match.span()


def _find_messaging_id_spans(text: str) -> Iterator[Span]:
    """An id that could be an ordinary word counts only after an explicit label."""
    start_index = 0
    while match := MESSAGING_ID.search(text, start_index):
        is_ordinary_noun = NOUN_PHRASE_BEFORE_LINE.search(text, 0, match.end("service"))
        has_label = match["label_before"] or match["label_after"]
        has_colon = match["colon"] and not is_ordinary_noun
        if has_label or has_colon or NON_WORD_CHARACTER.search(match["id"]):
            yield match.span("id")
        # The candidate may itself name a service, as in "Facebook Messenger: mali".
        start_index = match.start("id")
