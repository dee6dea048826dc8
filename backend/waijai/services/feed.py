"""The feed: the recommended helpers, then all others, most recently approved first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, all_, any_, bindparam, select

from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.feed import FeedItem, FeedPage, FeedQuery
from waijai.services.entitlements import get_entitlement
from waijai.services.helper_cards import CARD_COLUMNS, FEED_CONDITION, HelperRow, build_helper_card
from waijai.services.pagination import MalformedCursorError, fetch_page
from waijai.services.recommendations import find_recommended_helpers

UUID_BYTE_COUNT = 16
CURSOR_SEPARATOR = "."

RECOMMENDED_IDS = bindparam("recommended_ids", type_=ARRAY(Uuid))
FEED_STATEMENT = select(*CARD_COLUMNS).where(
    FEED_CONDITION, HelperProfile.user_id != all_(RECOMMENDED_IDS)
)
FILTER_STATEMENT = select(HelperProfile.user_id).where(
    HelperProfile.user_id == any_(RECOMMENDED_IDS)
)


def load_feed_page(family: User, query: FeedQuery) -> FeedPage:
    filters = _build_filter_conditions(query)
    if query.cursor is not None:
        keyset_cursor, recommended_ids = _decode_cursor(query.cursor)
        return _load_other_helpers(family, filters, query.limit, keyset_cursor, recommended_ids)

    rows = _find_leading_rows(family, filters)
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
    rows, next_keyset_cursor = fetch_page(
        FEED_STATEMENT.where(*filters),
        [HelperProfile.reviewed_at, HelperProfile.user_id],
        PageQuery(cursor=keyset_cursor or None, limit=limit),
        parameters={"family_id": family.id, "recommended_ids": recommended_ids},
    )
    return FeedPage(
        items=[FeedItem(helper=build_helper_card(row), is_recommended=False) for row in rows],
        next_cursor=next_keyset_cursor and _encode_cursor(next_keyset_cursor, recommended_ids),
    )


def _find_leading_rows(family: User, filters: list[ColumnElement[bool]]) -> list[HelperRow]:
    """Return those of the top ten that pass `filters`. A paywalled family gets none."""
    if get_entitlement(family.id) == "paywalled":
        return []
    rows = find_recommended_helpers(family)
    if not filters:
        return rows
    parameters = {"recommended_ids": [row.user_id for row in rows]}
    matching_ids = set(db.session.scalars(FILTER_STATEMENT.where(*filters), parameters))
    return [row for row in rows if row.user_id in matching_ids]


def _build_filter_conditions(query: FeedQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.role_type:
        conditions.append(HelperProfile.role_type.in_([query.role_type, "both"]))
    if query.live_in:
        conditions.append(HelperProfile.live_in.in_([query.live_in, "either"]))
    if query.salary_min:
        conditions.append(HelperProfile.salary_thb >= query.salary_min)
    if query.salary_max:
        conditions.append(HelperProfile.salary_thb <= query.salary_max)
    if query.districts:
        conditions.append(HelperProfile.district.in_(query.districts))
    if query.languages:
        conditions.append(HelperProfile.languages.overlap(query.languages))
    if query.skills:
        conditions.append(HelperProfile.skills.contains(query.skills))
    return conditions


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
