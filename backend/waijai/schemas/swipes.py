from waijai.enums import SwipeDecision
from waijai.schemas.base import Page, Schema
from waijai.schemas.helper_cards import HelperCard


class SwipeInput(Schema):
    decision: SwipeDecision


class PassSummary(Schema):
    pass_count: int


class ShortlistPage(Page):
    items: list[HelperCard]
    total_count: int
