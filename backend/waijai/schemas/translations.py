from typing import Literal
from uuid import UUID

from waijai.enums import Language
from waijai.schemas.base import Schema

TranslationSource = Literal[
    "message", "offer_notes", "trial_location", "task_title", "task_notes", "job_post_title",
    "job_post_schedule", "household_note", "review_note", "guide_allergies", "guide_text",
    "reference_text", "reference_reply", "report_details", "log_note",
    "helper_bio", "past_job_description", "job_post_description", "support_message",
]  # fmt: skip


class TranslationInput(Schema):
    source: TranslationSource
    # The record's id; the owner's user id for "household_note", "review_note" and "helper_bio".
    id: UUID
    # The text that the caller shows. If the record has since been edited, the response is 404.
    text: str | None = None


class TranslationResponse(Schema):
    text: str
    language: Language
