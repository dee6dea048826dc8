"""The signed link that turns a user's notification mails off without a session."""

import hmac
from uuid import UUID

from sqlalchemy import select, update

from waijai.context import get_settings
from waijai.enums import UiLanguage
from waijai.errors import NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.user import User
from waijai.schemas.me import MeUpdatedEvent
from waijai.services.common.keyed_hashes import compute_keyed_hash
from waijai.transactions import transaction


def build_unsubscribe_url(user_id: UUID, email: str, language: UiLanguage) -> str:
    # The signature is in the query string, which no log holds.
    query = f"lang={language}&signature={_compute_signature(user_id, email)}"
    return f"{get_settings().public_url}/mail/unsubscribe/{user_id}?{query}"


def require_valid_signature(user_id: UUID, signature: str) -> None:
    email = db.session.scalar(select(User.email).filter_by(id=user_id))
    if not hmac.compare_digest(signature.encode(), _compute_signature(user_id, email).encode()):
        raise NotFoundError(f"signature does not match user_id={user_id}")


@transaction()
def unsubscribe_user(user_id: UUID, signature: str) -> None:
    require_valid_signature(user_id, signature)
    db.session.execute(update(User).filter_by(id=user_id).values(notify_by_mail=False))
    publish_event(user_id, MeUpdatedEvent())


def _compute_signature(user_id: UUID, email: str | None) -> str:
    """The signature covers `email`, so the links in a former mailbox stop working."""
    return compute_keyed_hash("unsubscribe", f"{user_id}:{email}")
