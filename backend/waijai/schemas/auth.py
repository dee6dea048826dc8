import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from waijai.enums import Language, UiLanguage
from waijai.schemas.base import Schema
from waijai.schemas.fields import BLANK_CHARACTERS, CleanText, clean_text

# Burmese keyboards type this letter for the digit zero, which looks the same.
MYANMAR_LETTER_WA = "\u101d"
MAX_DEVICE_NAME_LENGTH = 60


def normalize_code(value: object) -> object:
    """Remove blanks and convert the digits of any script to ASCII."""
    if not isinstance(value, str):
        return value
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in value.replace(MYANMAR_LETTER_WA, "0")
        if character not in BLANK_CHARACTERS
    )


EmailAddress = Annotated[EmailStr, BeforeValidator(clean_text), AfterValidator(str.lower)]
OneTimeCode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)
]
GoogleIdToken = Annotated[CleanText, Field(min_length=1, max_length=4096)]
# The phone's owner chose the name, so a long one is shortened rather than failing the sign-in.
DeviceName = Annotated[CleanText, AfterValidator(lambda name: name[:MAX_DEVICE_NAME_LENGTH])]


class EmailInput(Schema):
    email: EmailAddress


class CodeRequestInput(EmailInput):
    ui_lang: UiLanguage = "en"


class CodeInput(EmailInput):
    code: OneTimeCode


class DeletionResult(Schema):
    # `user_id` names the drafts to erase. It is null if the address had no account.
    user_id: UUID | None


class SignUpInput(Schema):
    """Used only if the identity has no account yet."""

    role: Literal["family", "helper"]
    ui_lang: UiLanguage
    chat_lang: Language
    has_accepted_terms: Literal[True]


class EmailSignInInput(CodeInput):
    sign_up: SignUpInput | None = None
    # `google_id_token` links a Google identity that got `email_confirmation_required` for this
    # address.
    google_id_token: GoogleIdToken | None = None
    device_name: DeviceName | None = None


class GoogleSignInInput(Schema):
    id_token: GoogleIdToken
    sign_up: SignUpInput | None = None
    device_name: DeviceName | None = None
