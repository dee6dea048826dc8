"""The feed: the recommended helpers, then all others, most recently approved first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, all_, literal, select

from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.feed import FeedItem, FeedPage, FeedQuery
from waijai.services.access.entitlements import get_entitlement
from waijai.services.common.pagination import MalformedCursorError, fetch_page
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.discovery.helper_cards import CARD_COLUMNS, FEED_CONDITION, build_helper_card
from waijai.services.discovery.recommendations import find_recommended_helpers

UUID_BYTE_COUNT = 16
CURSOR_SEPARATOR = "."


def load_feed_page(family: User, query: FeedQuery) -> FeedPage:
    filters = build_filter_conditions(query)
    if query.cursor is not None:
        keyset_cursor, recommended_ids = _decode_cursor(query.cursor)
        return _load_other_helpers(family, filters, query.limit, keyset_cursor, recommended_ids)

    is_paywalled = get_entitlement(family.id) == "paywalled"
    rows = [] if is_paywalled else find_recommended_helpers(family, query)
    recommended_ids = [row.user_id for row in rows]
    items = [FeedItem(helper=build_helper_card(row), is_recommended=True) for row in rows]
    if len(items) >= query.limit:
        return FeedPage(items=items, next_cursor=_encode_cursor("", recommended_ids))
    others = _load_other_helpers(family, filters, query.limit - len(items), "", recommended_ids)
    return FeedPage(items=items + others.items, next_cursor=others.next_cursor)


def _load_other_helpers(
    family: User,
    filters: list[ColumnElement[bool]],
    limit: int,
    keyset_cursor: str,
    recommended_ids: list[UUID],
) -> FeedPage:
    """Load the helpers after `keyset_cursor`, which is empty at the start."""
    is_other_helper = HelperProfile.user_id != all_(literal(recommended_ids, ARRAY(Uuid)))
    rows, next_keyset_cursor = fetch_page(
        select(*CARD_COLUMNS).where(FEED_CONDITION, is_other_helper, *filters),
        [HelperProfile.reviewed_at, HelperProfile.user_id],
        PageQuery(cursor=keyset_cursor or None, limit=limit),
        parameters={"family_id": family.id},
    )
    return FeedPage(
        items=[FeedItem(helper=build_helper_card(row), is_recommended=False) for row in rows],
        next_cursor=next_keyset_cursor and _encode_cursor(next_keyset_cursor, recommended_ids),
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
