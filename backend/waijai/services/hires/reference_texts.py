"""The published text of references and replies, derived from the stored originals."""

from uuid import UUID

from sqlalchemy import delete, select, update

from waijai.extensions import db
from waijai.models.reference import Reference
from waijai.models.user import User
from waijai.services.common.text_masking import mask_contact_details, mask_display_name
from waijai.transactions import transaction


def mask_reply(text: str, author_name: str) -> str:
    return mask_display_name(mask_contact_details(text), author_name)


def remask_references() -> int:
    """Apply the current mask to every original. Return the number of changed references."""
    changed_count = 0
    for reference_id in db.session.scalars(select(Reference.id)).all():
        with transaction():
            changed_count += _remask_reference(reference_id)
    return changed_count


def erase_author_details(author: User) -> None:
    """Keep only what is published of a family's references, and nothing of a helper's."""
    if author.role != "family":
        db.session.execute(delete(Reference).filter_by(author_id=author.id))
        return
    db.session.execute(
        update(Reference)
        .filter_by(author_id=author.id)
        .values(original_text=Reference.text, original_reply=Reference.reply, author_name="")
    )


def _remask_reference(reference_id: UUID) -> bool:
    reference = db.session.get(Reference, reference_id, with_for_update={"key_share": True})
    if reference is None:
        return False
    text = mask_contact_details(reference.original_text)
    reply = mask_reply(reference.original_reply, reference.author_name)
    if (text, reply) == (reference.text, reference.reply):
        return False
    reference.text, reference.text_translations = text, {}
    reference.reply, reference.reply_translations = reply, {}
    return True
