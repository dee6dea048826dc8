"""Identifies the mailbox behind an email address, which may have any number of aliases."""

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


def get_mailbox_hash(user: User) -> str | None:
    """Return the hash of the user's mailbox, also after the account's deletion."""
    return user.email_hash if user.email is None else compute_mailbox_hash(user.email)
