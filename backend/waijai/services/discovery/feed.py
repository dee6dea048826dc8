"""The feed: the recommended helpers, then all others, most recently approved first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, all_, bindparam, select

from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.feed import FeedFilters, FeedItem, FeedPage, FeedQuery
from waijai.services.common.pagination import MalformedCursorError, Pager
from waijai.services.discovery.feed_filters import (
    build_filter_parameters,
    build_unbound_conditions,
)
from waijai.services.discovery.helper_cards import CARD_COLUMNS, FEED_CONDITION, build_helper_card
from waijai.services.discovery.recommendations import find_recommended_helpers

UUID_BYTE_COUNT = 16
CURSOR_SEPARATOR = "."


def load_feed_page(family: User, query: FeedQuery) -> FeedPage:
    if query.cursor is not None:
        keyset_cursor, recommended_ids = _decode_cursor(query.cursor)
        return _load_other_helpers(family, query, query.limit, keyset_cursor, recommended_ids)

    rows = find_recommended_helpers(family, query)
    recommended_ids = [row.user_id for row in rows]
    items = [FeedItem(helper=build_helper_card(row), is_recommended=True) for row in rows]
    if len(items) >= query.limit:
        return FeedPage(items=items, next_cursor=_encode_cursor("", recommended_ids))
    others = _load_other_helpers(family, query, query.limit - len(items), "", recommended_ids)
    return FeedPage(items=items + others.items, next_cursor=others.next_cursor)


def _load_other_helpers(
    family: User,
    filters: FeedFilters,
    limit: int,
    keyset_cursor: str,
    recommended_ids: list[UUID],
) -> FeedPage:
    """Load the helpers after `keyset_cursor`, which is empty at the start."""
    filter_parameters = build_filter_parameters(filters)
    rows, next_keyset_cursor = _build_pager(*filter_parameters).fetch_page(
        PageQuery(cursor=keyset_cursor or None, limit=limit),
        {"family_id": family.id, "recommended_ids": recommended_ids, **filter_parameters},
    )
    return FeedPage(
        items=[FeedItem(helper=build_helper_card(row), is_recommended=False) for row in rows],
        next_cursor=next_keyset_cursor and _encode_cursor(next_keyset_cursor, recommended_ids),
    )


@cache
def _build_pager(*filter_names: str) -> Pager:
    statement = select(*CARD_COLUMNS).where(
        FEED_CONDITION,
        HelperProfile.user_id != all_(bindparam("recommended_ids", type_=ARRAY(Uuid))),
        *build_unbound_conditions(filter_names),
    )
    return Pager(
        statement.execution_options(needs_custom_plan=True),
        [HelperProfile.reviewed_at, HelperProfile.user_id],
    )


def _encode_cursor(keyset_cursor: str, recommended_ids: list[UUID]) -> str:
    """Swipes change the top ten, so the cursor carries the ids that led the first page."""
    packed_ids = urlsafe_b64encode(b"".join(helper_id.bytes for helper_id in recommended_ids))
    return f"{keyset_cursor}{CURSOR_SEPARATOR}{packed_ids.decode()}"


def _decode_cursor(cursor: str) -> tuple[str, list[UUID]]:
    try:
        keyset_cursor, packed_ids = cursor.split(CURSOR_SEPARATOR)
        id_bytes = urlsafe_b64decode(packed_ids)
        return keyset_cursor, [
            UUID(bytes=id_bytes[offset : offset + UUID_BYTE_COUNT])
            for offset in range(0, len(id_bytes), UUID_BYTE_COUNT)
        ]
    except ValueError as error:
        raise MalformedCursorError from error
