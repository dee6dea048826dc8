"""Support conversations. A `conversation_id` is the id of the family or helper who has it."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import request
from flask_limiter.util import get_remote_address

from waijai.api.authorization import ALL_ROLES, load_resource, require_role
from waijai.models.user import User
from waijai.schemas.attachments import PhotoAttachment
from waijai.schemas.auth import CodeRequestInput
from waijai.schemas.messages import DeletedAttachments, MessagePage, MessageQuery, SentMessage
from waijai.schemas.support import (
    AppealInput,
    SupportInboxPage,
    SupportInboxQuery,
    SupportMessageInput,
    SupportPositionInput,
    SupportSummary,
)
from waijai.services.accounts.email_codes import send_code
from waijai.services.media.attachment_uploads import build_upload_target, store_photo
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.services.safety import appeals
from waijai.services.support import support_erasure, support_inbox, support_messages
from waijai.services.support.support_access import get_conversation_user, lock_conversation_user
from waijai.services.support.support_summaries import load_summary

blueprint = APIBlueprint("support", __name__)


@blueprint.get("/support/<uuid:conversation_id>")
@require_role(*ALL_ROLES)
@load_resource(get_conversation_user)
@blueprint.output(SupportSummary)
def get_support_conversation(viewer: User, user: User) -> SupportSummary:
    return load_summary(viewer, user)


@blueprint.get("/support/<uuid:conversation_id>/messages")
@require_role(*ALL_ROLES)
@load_resource(get_conversation_user)
@blueprint.input(MessageQuery, location="query")
@blueprint.output(MessagePage)
def list_support_messages(_viewer: User, user: User, query_data: MessageQuery) -> MessagePage:
    return support_messages.list_support_messages(user, query_data)


@blueprint.post("/support/<uuid:conversation_id>/messages")
@require_role(*ALL_ROLES)
@load_resource(lock_conversation_user)
@blueprint.input(SupportMessageInput)
@blueprint.output(SentMessage)
def send_support_message(sender: User, user: User, json_data: SupportMessageInput) -> SentMessage:
    """A user's message makes the conversation unanswered, also a closed one."""
    return support_messages.send_support_message(sender, user, json_data)


@blueprint.put("/support/<uuid:conversation_id>/read-position")
@require_role(*ALL_ROLES)
@load_resource(lock_conversation_user)
@blueprint.input(SupportPositionInput)
@blueprint.output({}, status_code=204)
def mark_support_read(reader: User, user: User, json_data: SupportPositionInput) -> None:
    support_messages.mark_support_read(reader, user, json_data.sequence_number)


@blueprint.put("/support/<uuid:conversation_id>/photos/<uuid:attachment_id>")
@require_role(*ALL_ROLES)
@blueprint.output(PhotoAttachment)
def upload_support_photo(
    sender: User, conversation_id: UUID, attachment_id: UUID
) -> PhotoAttachment:
    """The body is a JPEG, PNG or WebP of at most 15 MB. The client chooses the id."""
    get_conversation_user(sender, conversation_id)
    request.max_content_length = MEDIA_POLICIES["attachment_photo"].max_bytes
    return store_photo(build_upload_target(sender, None, attachment_id), request.stream)


@blueprint.delete("/support/<uuid:conversation_id>/messages/<uuid:message_id>/attachment")
@require_role(*ALL_ROLES)
@blueprint.output({}, status_code=204)
def delete_support_photo(viewer: User, conversation_id: UUID, message_id: UUID) -> None:
    support_erasure.delete_support_photo(viewer, conversation_id, message_id)


@blueprint.get("/support/<uuid:conversation_id>/deleted-attachments")
@require_role(*ALL_ROLES)
@load_resource(get_conversation_user)
@blueprint.output(DeletedAttachments)
def list_deleted_support_photos(_viewer: User, user: User) -> DeletedAttachments:
    return support_erasure.list_deleted_support_photos(user)


@blueprint.get("/admin/support")
@require_role("admin")
@blueprint.input(SupportInboxQuery, location="query")
@blueprint.output(SupportInboxPage)
def list_support_inbox(_admin: User, query_data: SupportInboxQuery) -> SupportInboxPage:
    return support_inbox.fetch_inbox_page(query_data)


@blueprint.post("/admin/support/<uuid:conversation_id>/close")
@require_role("admin")
@load_resource(lock_conversation_user)
@blueprint.input(SupportPositionInput)
@blueprint.output({}, status_code=204)
def close_support_conversation(admin: User, user: User, json_data: SupportPositionInput) -> None:
    support_inbox.close_conversation(admin, user, json_data.sequence_number)


@blueprint.post("/auth/appeal/request")
@blueprint.input(CodeRequestInput)
@blueprint.output({}, status_code=204)
def request_appeal_code(json_data: CodeRequestInput) -> str:
    """Mail an appeal code. The response is the same for known and unknown addresses."""
    send_code(json_data.email, "appeal", json_data.ui_lang, get_remote_address())
    return ""


@blueprint.post("/auth/appeal/confirm")
@blueprint.input(AppealInput)
@blueprint.output({}, status_code=204)
def submit_appeal(json_data: AppealInput) -> str:
    """Add one message to a suspended user's conversation. The team's answer goes by mail."""
    appeals.submit_appeal(json_data)
    return ""
