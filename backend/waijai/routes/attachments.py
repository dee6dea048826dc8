from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from waijai.api.authorization import ALL_ROLES, MEMBER_ROLES, load_resource, require_role
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.attachments import PhotoAttachment, VoiceAttachment
from waijai.schemas.messages import AttachmentMessageInput, DeletedAttachments, SentMessage
from waijai.services.access.chat_access import get_member_chat
from waijai.services.chat import attachment_messages
from waijai.services.media.attachment_uploads import (
    UploadTarget,
    load_upload_target,
    store_photo,
    store_voice,
)
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.services.safety.report_evidence import serve_attachment

blueprint = APIBlueprint("attachments", __name__)


@blueprint.put("/chats/<uuid:chat_id>/photos/<uuid:attachment_id>")
@require_role(*MEMBER_ROLES)
@load_resource(load_upload_target)
@blueprint.output(PhotoAttachment)
def upload_photo(_user: User, target: UploadTarget) -> PhotoAttachment:
    """The body is a JPEG, PNG or WebP of at most 15 MB. The client chooses the id."""
    request.max_content_length = MEDIA_POLICIES["attachment_photo"].max_bytes
    return store_photo(target, request.stream)


@blueprint.put("/chats/<uuid:chat_id>/voice-recordings/<uuid:attachment_id>")
@require_role(*MEMBER_ROLES)
@load_resource(load_upload_target)
@blueprint.output(VoiceAttachment)
def upload_voice(_user: User, target: UploadTarget) -> VoiceAttachment:
    """The body is MP4 or WebM audio of at most 60 s and 2 MB. The client chooses the id."""
    request.max_content_length = MEDIA_POLICIES["attachment_voice"].max_bytes
    return store_voice(target, request.stream)


@blueprint.get("/me/attachments/<uuid:attachment_id>/full")
@require_role(*ALL_ROLES)
@blueprint.output(FileSchema(), content_type="*/*")
def get_attachment(user: User, attachment_id: UUID) -> Response:
    """The pair reads it. An admin reads it only as the evidence of a report."""
    return serve_attachment(user, attachment_id, "full")


@blueprint.get("/me/attachments/<uuid:attachment_id>/thumbnail")
@require_role(*ALL_ROLES)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_attachment_thumbnail(user: User, attachment_id: UUID) -> Response:
    return serve_attachment(user, attachment_id, "thumbnail")


@blueprint.post("/attachment-messages")
@require_role(*MEMBER_ROLES)
@blueprint.input(AttachmentMessageInput)
@blueprint.output(SentMessage)
def send_attachment_message(user: User, json_data: AttachmentMessageInput) -> SentMessage:
    """The purpose of the uploaded attachment selects the message's kind."""
    return attachment_messages.send_attachment_message(user, json_data)


@blueprint.delete("/messages/<uuid:message_id>/attachment")
@require_role(*MEMBER_ROLES)
@blueprint.output({}, status_code=204)
def delete_message_attachment(user: User, message_id: UUID) -> None:
    attachment_messages.delete_message_attachment(user, message_id)


@blueprint.get("/chats/<uuid:chat_id>/deleted-attachments")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_chat)
@blueprint.output(DeletedAttachments)
def list_deleted_attachments(_user: User, chat: Chat) -> DeletedAttachments:
    """A deletion has no sequence number, so an app corrects its stored messages from this list."""
    return attachment_messages.list_deleted_attachments(chat)
