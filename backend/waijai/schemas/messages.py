from datetime import datetime
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from waijai.enums import HireEntryEvent
from waijai.schemas.attachments import PhotoAttachment, VoiceAttachment
from waijai.schemas.base import MAX_PAGE_SIZE, Schema, ServerEvent
from waijai.schemas.calls import CallResponse
from waijai.schemas.fields import CleanText
from waijai.schemas.hire_entries import HireEntryResponse
from waijai.schemas.interviews import InterviewResponse
from waijai.schemas.job_posts import JobHeadline
from waijai.schemas.offers import OfferResponse
from waijai.schemas.phrases import PhraseKey

MAX_MESSAGE_CODE_POINTS = 2000
MESSAGE_PAGE_SIZE = 50

SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class MessageInput(Schema):
    chat_id: UUID
    client_id: UUID
    text: Annotated[CleanText, Field(min_length=1, max_length=MAX_MESSAGE_CODE_POINTS)]
    phrase_key: PhraseKey | None = None


class AttachmentMessageInput(Schema):
    chat_id: UUID
    client_id: UUID
    attachment_id: UUID
    # `text` is the caption.
    text: Annotated[CleanText, Field(max_length=MAX_MESSAGE_CODE_POINTS)] = ""


class MessageQuery(Schema):
    """`after` pages forward from a sequence number; otherwise pages go back from the newest."""

    before: SequenceNumber | None = None
    after: SequenceNumber | None = None
    limit: int = Field(default=MESSAGE_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ReadInput(Schema):
    chat_id: UUID
    sequence_number: SequenceNumber


class MessageFields(Schema):
    """What every row of a timeline has. `text` is empty in the row of an event."""

    id: UUID
    chat_id: UUID
    sequence_number: int
    sender_id: UUID
    client_id: UUID | None
    text: str
    translations: dict[str, str]
    sent_at: datetime
    # Release 1.0.0 of the app expects these as null in the rows of every other kind.
    offer: SkipJsonSchema[OfferResponse | None]
    call: SkipJsonSchema[CallResponse | None]
    interview: SkipJsonSchema[InterviewResponse | None]


class TextMessage(MessageFields):
    """With a `phrase_key`, the app shows the reader's wording in place of the sender's `text`."""

    kind: Literal["text"]
    phrase_key: PhraseKey | None = None


class PhotoMessage(MessageFields):
    """`text` is the caption. `attachment` is null once the sender has deleted it."""

    kind: Literal["photo"]
    attachment: PhotoAttachment | None


class VoiceMessage(MessageFields):
    """`attachment` is null once the sender has deleted it."""

    kind: Literal["voice"]
    attachment: VoiceAttachment | None


class JobPostMessage(MessageFields):
    """The helper answers a post. The row has the headline or, in `text`, the title of that time."""

    kind: Literal["job_post"]
    job_post_id: UUID
    job_post_headline: JobHeadline | None


class OfferMessage(MessageFields):
    kind: Literal["offer", "offer_answer", "hire_ended"]
    offer: OfferResponse


class CallMessage(MessageFields):
    kind: Literal["call"]
    call: CallResponse


class InterviewMessage(MessageFields):
    kind: Literal["interview", "interview_answer"]
    interview: InterviewResponse


class HireEntryMessage(MessageFields):
    kind: Literal["hire_entry"]
    hire_entry: HireEntryResponse
    hire_entry_event: HireEntryEvent


MessageResponse = Annotated[
    TextMessage
    | PhotoMessage
    | VoiceMessage
    | JobPostMessage
    | OfferMessage
    | CallMessage
    | InterviewMessage
    | HireEntryMessage,
    Field(discriminator="kind"),
]


class MessagePage(Schema):
    """`items` ascend by sequence number. `has_more` refers to the direction of the query."""

    items: list[MessageResponse]
    has_more: bool


class SentMessage(Schema):
    message: MessageResponse


class DeletedAttachments(Schema):
    """`message_ids` start with the latest deletion."""

    message_ids: list[UUID]


class MessageNewEvent(ServerEvent):
    event_name: ClassVar[str] = "message.new"

    message: MessageResponse


class ReadEvent(ServerEvent):
    event_name: ClassVar[str] = "read"

    chat_id: UUID
    reader_id: UUID
    sequence_number: int
    unread_count: int
