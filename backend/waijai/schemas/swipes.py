from typing import Literal

from waijai.enums import SwipeDecision
from waijai.schemas.base import Page, Schema
from waijai.schemas.fields import Note
from waijai.schemas.helper_cards import HelperCard

ShortlistStage = Literal["liked", "talking", "interview", "offer", "hired"]


class SwipeInput(Schema):
    decision: SwipeDecision


class PassSummary(Schema):
    pass_count: int


class ShortlistNoteInput(Schema):
    # An empty `text` deletes the note.
    text: Note


class ShortlistItem(HelperCard):
    stage: ShortlistStage
    note: str


class ShortlistPage(Page):
    items: list[ShortlistItem]
    total_count: int
