"""Identifies the mailbox behind an email address, which may have any number of aliases."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from waijai.extensions import db
from waijai.models.email_change import FormerMailbox
from waijai.models.user import User
from waijai.services.common.keyed_hashes import compute_keyed_hash

# Gmail ignores the dots of a local part.
GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def compute_mailbox_hash(email: str) -> str:
    """Return the same hash for `a@`, `a+1@` and, at Gmail, every placement of dots."""
    local_part, _, domain = email.rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in GMAIL_DOMAINS:
        local_part, domain = local_part.replace(".", ""), GMAIL_DOMAINS[0]
    return compute_keyed_hash("email", f"{local_part}@{domain}")


def record_former_mailbox(user_id: UUID, email: str) -> None:
    values = {"user_id": user_id, "mailbox_hash": compute_mailbox_hash(email)}
    db.session.execute(insert(FormerMailbox).values(values).on_conflict_do_nothing())


def fetch_mailbox_hashes(users: Sequence[User]) -> set[str | None]:
    """Return the hashes of the present and former mailboxes of `users`, also of deleted ones."""
    former_hashes = db.session.scalars(
        select(FormerMailbox.mailbox_hash).where(
            FormerMailbox.user_id.in_(user.id for user in users)
        )
    )
    present_hashes = (
        user.email_hash if user.email is None else compute_mailbox_hash(user.email)
        for user in users
    )
    return {*present_hashes, *former_hashes}
