"""The web pages that the app stores require."""

from typing import cast, get_args

from apiflask import APIBlueprint
from flask import Response, render_template, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from waijai.context import get_settings
from waijai.enums import UiLanguage
from waijai.errors import ApiError, UnauthorizedError
from waijai.schemas.auth import CodeInput, CodeRequestInput
from waijai.services.account_deletion import delete_account_by_code
from waijai.services.email_codes import ResendTooSoonError, send_code

blueprint = APIBlueprint("legal", __name__, url_prefix="/legal", enable_openapi=False)

SEND_ERROR_TEXTS = {
    "too_many_requests": "Too many codes were sent. Please try again in an hour.",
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
def show_legal_page(page_name: str) -> str:
    return render_template(f"legal/{page_name}.html")


@blueprint.get("/delete-account")
def show_deletion_form() -> str:
    return _render_deletion_form(is_code_sent=False)


@blueprint.post("/delete-account")
def submit_deletion_email() -> tuple[str, int]:
    language = request.accept_languages.best_match(get_args(UiLanguage), default="en")
    try:
        email = CodeRequestInput.model_validate(request.form.to_dict()).email
        send_code(email, "deletion", cast(UiLanguage, language), get_remote_address())
    except ValidationError:
        return _render_deletion_form(is_code_sent=False, error="Enter a valid email address."), 422
    except ResendTooSoonError:
        # The form was submitted twice, and the first code is valid.
        pass
    except ApiError as error:
        text = SEND_ERROR_TEXTS[error.code]
        return _render_deletion_form(is_code_sent=False, error=text), error.status
    return _render_deletion_form(is_code_sent=True), 200


@blueprint.post("/delete-account/confirm")
def submit_deletion_code() -> tuple[str, int]:
    try:
        credentials = CodeInput.model_validate(request.form.to_dict())
        delete_account_by_code(credentials.email, credentials.code)
    except (ValidationError, UnauthorizedError):
        text = "That code is wrong or has expired."
        return _render_deletion_form(is_code_sent=True, error=text), 422
    return render_template("legal/account_deleted.html", email=credentials.email), 200


def _render_deletion_form(*, is_code_sent: bool, error: str | None = None) -> str:
    return render_template(
        "legal/delete_account.html",
        email=request.form.get("email", ""),
        is_code_sent=is_code_sent,
        error=error,
    )
