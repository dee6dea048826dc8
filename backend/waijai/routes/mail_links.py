"""The web pages that a notification mail links to."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import render_template, request

from waijai.enums import UiLanguage
from waijai.routes.legal import add_security_headers, get_operator_details
from waijai.services.notifications import mail_subscriptions
from waijai.services.notifications.mail_texts import MAIL_TEXTS

blueprint = APIBlueprint("mail_links", __name__, url_prefix="/mail", enable_openapi=False)
blueprint.context_processor(get_operator_details)
blueprint.after_request(add_security_headers)


@blueprint.get("/open")
def show_app_link() -> str:
    """Mail clients do not link the app's own URL scheme, so this page does."""
    return _render_page("open")


@blueprint.get("/unsubscribe/<uuid:user_id>")
def show_unsubscribe_form(user_id: UUID) -> str:
    """Changes nothing, since mail scanners follow links."""
    mail_subscriptions.require_valid_signature(user_id, request.args.get("signature", ""))
    return _render_page("unsubscribe")


@blueprint.post("/unsubscribe/<uuid:user_id>")
def submit_unsubscribe_form(user_id: UUID) -> str:
    """Also the target of a mail client's one-click unsubscribe (RFC 8058)."""
    mail_subscriptions.unsubscribe_user(user_id, request.args.get("signature", ""))
    return _render_page("unsubscribed")


def _render_page(page_name: str) -> str:
    requested_language = request.args.get("lang")
    language: UiLanguage = requested_language if requested_language in MAIL_TEXTS else "en"
    return render_template(f"mail/{page_name}.html", language=language, texts=MAIL_TEXTS[language])
