"""The web pages that the app stores require."""

from typing import cast, get_args

from apiflask import APIBlueprint
from flask import Response, render_template, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from waijai.context import get_settings
from waijai.enums import UiLanguage
from waijai.errors import ApiError
from waijai.schemas.auth import CodeInput, CodeRequestInput
from waijai.services.account_data.account_deletion import delete_account_by_code
from waijai.services.accounts.email_codes import send_code

blueprint = APIBlueprint("legal", __name__, url_prefix="/legal", enable_openapi=False)

LANGUAGE_AUTONYMS: dict[UiLanguage, str] = {
    "en": "English",
    "th": "ไทย",
    "ja": "日本語",
    "zh": "中文",
    "fr": "Français",
    "my": "မြန်မာ",
    "lo": "ລາວ",
}
ERROR_TEXTS = {
    "invalid_code": "That code is wrong or has expired.",
    "code_attempts_exhausted": "That code was tried too many times. Get a new one.",
    "last_admin": "This is the only admin account. Create another admin first.",
    "too_many_codes": "Too many codes were sent. Please try again in an hour.",
    "mail_unavailable": "We couldn’t send the email. Please try again.",
}


@blueprint.context_processor
def get_operator_details() -> dict[str, str]:
    return get_settings().model_dump(include={"operator_name", "operator_email"})


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = "default-src 'self'; frame-ancestors 'none'"
    return response


@blueprint.get("/<any(terms, privacy, contact):page_name>")
def show_legal_page(page_name: str) -> tuple[str, dict[str, str]]:
    language = _choose_language()
    page = render_template(
        f"legal/{language}/{page_name}.html",
        language=language,
        language_names=LANGUAGE_AUTONYMS,
        is_translated=language != "en",
    )
    return page, {"Vary": "Accept-Language"}


@blueprint.get("/delete-account")
def show_deletion_form() -> str:
    return _render_deletion_form(is_code_sent=False)


@blueprint.post("/delete-account")
def submit_deletion_email() -> tuple[str, int]:
    try:
        email = CodeRequestInput.model_validate(request.form.to_dict()).email
        send_code(email, "deletion", _choose_language(), get_remote_address())
    except ValidationError:
        return _render_deletion_form(is_code_sent=False, error="Enter a valid email address."), 422
    except ApiError as error:
        # After resend_too_soon, the code of the form's first submission is valid.
        if error.code != "resend_too_soon":
            text = ERROR_TEXTS[error.code]
            return _render_deletion_form(is_code_sent=False, error=text), error.status
    return _render_deletion_form(is_code_sent=True), 200


@blueprint.post("/delete-account/confirm")
def submit_deletion_code() -> tuple[str, int]:
    try:
        credentials = CodeInput.model_validate(request.form.to_dict())
        delete_account_by_code(credentials.email, credentials.code)
    except ValidationError:
        return _render_deletion_form(is_code_sent=True, error=ERROR_TEXTS["invalid_code"]), 422
    except ApiError as error:
        return _render_deletion_form(is_code_sent=True, error=ERROR_TEXTS[error.code]), 422
    return render_template("legal/account_deleted.html", email=credentials.email), 200


def _choose_language() -> UiLanguage:
    """Return the `lang` parameter if it is supported, or else the browser's language."""
    languages = get_args(UiLanguage)
    language = request.args.get("lang")
    if language not in languages:
        language = request.accept_languages.best_match(languages, default="en")
    return cast(UiLanguage, language)


def _render_deletion_form(*, is_code_sent: bool, error: str | None = None) -> str:
    return render_template(
        "legal/delete_account.html",
        email=request.form.get("email", ""),
        is_code_sent=is_code_sent,
        error=error,
    )
