"""Decides whether a model's reply is written in the script of the requested language."""

import regex

from waijai.enums import Language

# `LANGUAGE_SCRIPTS` holds Unicode script names. A language that is not listed is written in Latin.
LANGUAGE_SCRIPTS: dict[Language, tuple[str, ...]] = {
    "th": ("Thai",), "ja": ("Han", "Hiragana", "Katakana"), "zh": ("Han",), "my": ("Myanmar",),
    "lo": ("Lao",), "km": ("Khmer",), "ko": ("Hangul",), "hi": ("Devanagari",),
    "ne": ("Devanagari",), "bn": ("Bengali",), "ta": ("Tamil",), "ar": ("Arabic",),
    "he": ("Hebrew",), "ru": ("Cyrillic",),
}  # fmt: skip

# `NON_WORD` matches addresses, and runs that mix Latin letters with digits, such as 15ml and A12.
NON_WORD = regex.compile(r"(?:https?://|www\.)[!-~]+|[\w.+-]*@[!-~]+|[A-Za-z]*[0-9][0-9A-Za-z]*")
WORD = regex.compile(r"\p{L}[\p{L}\p{M}]*")
UNIVERSAL_WORDS = frozenset({"ok", "okay", "thb", "ml", "mg", "kg", "km", "cm"})
MAX_NAME_WORD_COUNT = 3
# Capitalization cannot tell these from a name when one is a whole message, task or allergy.
COMMON_WORD_LIST = """
    a afternoon again all allergic allergies allergy almost already am are arrived aunt baby back
    bad bath bathroom bed bedtime bien bonjour bonsoir breakfast busy bye call can cancel care
    careful child children clean cleaning come coming confirmed congratulations cook cooking
    correct dad daily dairy danger day days diaper dinner dishes do doctor don done driver dust
    egg eggs emergency evening excellent father feed fever fine finished fire fish food friday
    fruit full gluten go good goodbye goodnight grandfather grandma grandmother grandpa great
    groceries happy he hello help here hey hi holiday home homework hospital housekeeper how
    hungry hurry i iron ironing is it kitchen late later laundry live love lunch maid maybe me
    medicine merci milk mom monday mop morning mother nanny nap neighbor neighbour never nice
    night no non none not nothing now nut nuts off oui park peanut peanuts penicillin perfect play
    please police pollen ready really rest rice right salary saturday school seafood see sesame
    she shellfish shopping shrimp sick sleep snack soon sorry soy stop sunday sure sweep thank
    thanks the thursday time tired today tomorrow tonight trash tuesday uncle understood urgent
    vacuum wait walk wash water we wednesday weekdays weekend weekends welcome what wheat when
    where who why work wrong yeah yes yesterday you
"""
COMMON_WORDS = frozenset(COMMON_WORD_LIST.split())


def is_in_target_script(reply: str, source: str, language: Language) -> bool:
    """A reply may keep words of `source` in their own script, but may not just repeat `source`."""
    scripts = "".join(rf"\p{{scx={name}}}" for name in LANGUAGE_SCRIPTS.get(language, ("Latin",)))
    target_letter = regex.compile(rf"(?=[\p{{L}}\p{{M}}])[{scripts}]")
    reply_words, source_words = _list_words(reply), _list_words(source)
    foreign_text, target_letter_count = target_letter.subn(" ", " ".join(reply_words))
    foreign_words = _list_words(foreign_text)
    if target_letter_count == 0:
        return _is_untranslatable(source_words) and _is_untranslatable(reply_words)

    is_echo = "".join(reply_words).casefold() == "".join(source_words).casefold()
    if not is_echo or _is_untranslatable(foreign_words):
        foreign_words = [word for word in foreign_words if word.casefold() not in source.casefold()]
    return target_letter_count >= len("".join(foreign_words))


def _list_words(text: str) -> list[str]:
    words = WORD.findall(NON_WORD.sub(" ", text))
    return [word for word in words if word.casefold() not in UNIVERSAL_WORDS]


def _is_untranslatable(words: list[str]) -> bool:
    """Return whether `words` is empty or looks like a name in a script that has capitals."""
    return len(words) <= MAX_NAME_WORD_COUNT and all(
        word[0].isupper() and word.casefold() not in COMMON_WORDS for word in words
    )
