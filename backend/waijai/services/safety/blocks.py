"""Blocks, and the list of users whom a member has blocked or hidden."""

from uuid import UUID

from sqlalchemy import delete, false, func, select, true, union_all
from sqlalchemy.dialects.postgresql import insert

from waijai.errors import NotFoundError
from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.block import Block
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.blocks import RestrictedUser, RestrictedUserPage, VisibilityUpdatedEvent
from waijai.services.access.chat_access import lock_pair_chat
from waijai.services.access.pairs import Pair, load_pair
from waijai.services.accounts.user_summaries import load_user_summaries, load_user_summary
from waijai.services.calls.calls import end_chat_calls
from waijai.services.common.pagination import fetch_page
from waijai.services.hires.interviews import cancel_open_interview
from waijai.services.hires.offers import withdraw_open_offer
from waijai.transactions import transaction


def get_other_user(user: User, user_id: UUID) -> User:
    """Return a user whom `user` may report or block: a helper for a family, and the reverse."""
    other_user = db.session.get(User, user_id)
    if other_user is None or {user.role, other_user.role} != {"family", "helper"}:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return other_user


def close_open_requests(pair: Pair) -> None:
    """End the pair's open offer, interview and call, with no reason given."""
    withdraw_open_offer(pair)
    cancel_open_interview(pair)
    end_chat_calls(pair.chat)


@transaction()
def block_user(blocker: User, target: User) -> None:
    chat = lock_pair_chat(blocker.id, target.id)
    name = load_user_summary(target.id, viewer_id=blocker.id).display_name
    statement = insert(Block).values(blocker_id=blocker.id, blocked_id=target.id, blocked_name=name)
    db.session.execute(statement.on_conflict_do_nothing())
    if chat is not None:
        close_open_requests(load_pair(chat, blocker.id))
    _publish_visibility_updates(blocker, target)


@transaction()
def unblock_user(blocker: User, target: User) -> None:
    blocked_id = db.session.scalar(
        delete(Block)
        .filter_by(blocker_id=blocker.id, blocked_id=target.id)
        .returning(Block.blocked_id)
    )
    if blocked_id is not None:
        _publish_visibility_updates(blocker, target)


def fetch_restricted_user_page(user: User, query: PageQuery) -> RestrictedUserPage:
    restrictions = union_all(
        select(Block.blocked_id.label("user_id"), true().label("is_block"), Block.created_at).where(
            Block.blocker_id == user.id
        ),
        select(Report.target_user_id, false(), Report.created_at).where(
            Report.reporter_id == user.id, Report.is_hiding_target
        ),
    ).subquery()
    restricted_users = (
        select(
            restrictions.c.user_id,
            func.bool_or(restrictions.c.is_block).label("is_blocked"),
            func.bool_or(~restrictions.c.is_block).label("is_hidden"),
            func.max(restrictions.c.created_at).label("restricted_at"),
        )
        .group_by(restrictions.c.user_id)
        .subquery()
    )
    sort_columns = [restricted_users.c.restricted_at, restricted_users.c.user_id]
    rows, next_cursor = fetch_page(select(restricted_users), sort_columns, query)
    summaries = load_user_summaries((row.user_id for row in rows), viewer_id=user.id)
    items = [
        RestrictedUser(
            user=summaries[user_id],
            is_blocked=is_blocked,
            is_hidden=is_hidden,
            restricted_at=restricted_at,
        )
        for user_id, is_blocked, is_hidden, restricted_at, *_ in rows
    ]
    return RestrictedUserPage(items=items, next_cursor=next_cursor)


def _publish_visibility_updates(blocker: User, target: User) -> None:
    publish_event(blocker.id, VisibilityUpdatedEvent(user_id=target.id))
    publish_event(target.id, VisibilityUpdatedEvent(user_id=blocker.id))
