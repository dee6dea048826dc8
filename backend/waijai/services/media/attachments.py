"""Using and reading attachments: the uploads of a chat's pair or of a support conversation."""

from collections.abc import Collection, Sequence
from uuid import UUID

from flask import Response
from sqlalchemy import ColumnElement, and_, exists, or_, select

from waijai.errors import ForbiddenError, InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.media_file import MediaFile, MediaPurpose
from waijai.models.support import SupportMessage
from waijai.models.user import User
from waijai.services.access.entitlements import is_paywalled, require_entitlement
from waijai.services.access.log_visibility import build_closed_photo_condition
from waijai.services.access.pairs import Pair
from waijai.services.access.visibility import (
    build_blocked_condition,
    build_hidden_condition,
    get_visibility,
)
from waijai.services.media.helper_media import (
    build_evidence_condition,
    build_reported_condition,
    build_retained_condition,
)
from waijai.services.media.media_purposes import (
    ATTACHMENT_FORMATS,
    AttachmentVariant,
    build_attachment_key,
)
from waijai.services.media.media_serving import build_file_response
from waijai.transactions import release_connection


def claim_attachment(
    pair: Pair, attachment_id: UUID, purposes: Collection[MediaPurpose]
) -> MediaFile:
    """Keep the actor's unused upload for the caller's new record, and let the pair read it."""
    return claim_upload(pair.actor, pair.chat.id, attachment_id, purposes)


def claim_upload(
    owner: User, chat_id: UUID | None, attachment_id: UUID, purposes: Collection[MediaPurpose]
) -> MediaFile:
    """`chat_id` is None for an upload to a support conversation."""
    attachment = db.session.scalar(
        select(MediaFile)
        .filter_by(id=attachment_id, owner_id=owner.id, chat_id=chat_id, status="ready")
        .where(MediaFile.purpose.in_(purposes), MediaFile.erase_after.is_not(None))
        .where(build_retained_condition())
        .with_for_update()
    )
    if attachment is None:
        message = f"attachment_id={attachment_id} is not an unused upload to this chat"
        raise InvalidInputError("attachment_missing", message, {"attachmentId": ["missing"]})
    attachment.erase_after = None
    return attachment


def list_received_attachments(viewer: User) -> Sequence[MediaFile]:
    """List the other users' attachments that `build_attachment_response` serves to `viewer`."""
    team_photos = db.session.scalars(
        select(MediaFile)
        .join(SupportMessage, SupportMessage.attachment_id == MediaFile.id)
        .where(SupportMessage.user_id == viewer.id, SupportMessage.is_from_team)
    ).all()
    if is_paywalled(viewer):
        return team_photos
    statement = select(MediaFile).where(
        _build_received_condition(viewer), ~build_blocked_condition(viewer.id, MediaFile.owner_id)
    )
    return [*team_photos, *db.session.scalars(statement)]


def build_attachment_response(
    viewer: User, attachment_id: UUID, variant: AttachmentVariant
) -> Response:
    attachment = _load_readable_attachment(viewer, attachment_id)
    file_format = ATTACHMENT_FORMATS[attachment.purpose].get(variant)
    if file_format is None:
        raise NotFoundError(f"attachment_id={attachment_id} has no variant={variant}")
    key = build_attachment_key(attachment_id, attachment.purpose, variant)
    release_connection()
    return build_file_response(key, file_format.mimetype, "private, no-cache")


def _load_readable_attachment(viewer: User, attachment_id: UUID) -> MediaFile:
    statement = select(MediaFile).where(MediaFile.id == attachment_id, _build_scope(viewer))
    attachment = db.session.scalar(statement)
    if attachment is None or attachment.purpose not in ATTACHMENT_FORMATS:
        raise NotFoundError(f"attachment_id={attachment_id} does not exist")
    # A support photo has no `chat_id`, and no block or paywall withholds it.
    if viewer.role != "admin" and attachment.owner_id != viewer.id and attachment.chat_id:
        if get_visibility(viewer.id, attachment.owner_id) == "blocked":
            raise ForbiddenError("blocked", f"a block exists with user_id={attachment.owner_id}")
        require_entitlement(viewer)
    return attachment


def _build_scope(viewer: User) -> ColumnElement[bool]:
    """Build the SQL condition that `viewer` may learn of a file. Any other gets the same 404."""
    is_support_photo = exists().where(SupportMessage.attachment_id == MediaFile.id)
    if viewer.role == "admin":
        return or_(
            MediaFile.erase_after.is_(None) & build_reported_condition(),
            build_evidence_condition(),
            is_support_photo,
        )
    is_own = and_(
        MediaFile.owner_id == viewer.id,
        build_retained_condition(),
        ~build_closed_photo_condition(viewer.id),
    )
    return or_(
        is_own,
        _build_received_condition(viewer),
        is_support_photo.where(SupportMessage.user_id == viewer.id),
    )


def _build_received_condition(viewer: User) -> ColumnElement[bool]:
    return and_(
        MediaFile.chat_id.in_(select(Chat.id).where(Chat.build_member_condition(viewer.id))),
        MediaFile.owner_id != viewer.id,
        MediaFile.erase_after.is_(None),
        ~build_hidden_condition(viewer.id, MediaFile.owner_id),
        ~build_closed_photo_condition(viewer.id),
    )
