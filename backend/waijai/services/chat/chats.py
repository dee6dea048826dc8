"""Who may start a chat. A pair has one chat, so opening it again returns the same one."""

from typing import cast
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from waijai.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.helper_profile import HelperProfile
from waijai.models.message import Message
from waijai.models.profile_view import ProfileView
from waijai.models.user import User
from waijai.schemas.chats import ChatDetail, ChatInput
from waijai.services.access.chat_access import lock_writable_chat
from waijai.services.access.entitlements import build_paywall_error, build_subscriber_condition
from waijai.services.access.helper_access import FAMILY_ID, HELPER_ACCESS_STATEMENT, HELPER_ID
from waijai.services.access.pairs import Pair
from waijai.services.access.visibility import require_visible
from waijai.services.chat.chat_list import build_chat_detail
from waijai.services.chat.timeline import append_job_post
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.discovery.job_posts import get_visible_job_post
from waijai.transactions import transaction

NEW_CHAT_RATE_LIMIT = "50/day"
JOB_POST_ROW_RATE_LIMIT = "20/minute"

OPENING_STATEMENT = HELPER_ACCESS_STATEMENT.add_columns(
    Chat,
    build_subscriber_condition(FAMILY_ID).label("is_subscriber"),
    exists()
    .where(ProfileView.family_id == FAMILY_ID, ProfileView.helper_id == HELPER_ID)
    .label("is_viewed"),
).outerjoin_from(User, Chat, (Chat.family_id == FAMILY_ID) & (Chat.helper_id == User.id))
CHAT_INSERT = (
    insert(Chat)
    # DO NOTHING would return no row on a conflict.
    .on_conflict_do_update(
        index_elements=[Chat.family_id, Chat.helper_id], set_={"created_by": Chat.created_by}
    )
    .returning(Chat)
)


@transaction()
def open_chat(user: User, chat_input: ChatInput) -> ChatDetail:
    if user.role == "family":
        chat = _open_helper_chat(user, _require_id(chat_input.helper_id, "helperId"))
    else:
        chat = _open_job_post_chat(user, _require_id(chat_input.job_post_id, "jobPostId"))
    return build_chat_detail(user, chat)


def find_pair_chat(family_id: UUID, helper_id: UUID) -> Chat | None:
    return db.session.scalar(select(Chat).filter_by(family_id=family_id, helper_id=helper_id))


def _open_helper_chat(family: User, helper_id: UUID) -> Chat:
    access = db.session.execute(
        OPENING_STATEMENT, {"family": family.id, "helper": helper_id}
    ).first()
    if access is None or not (access.Chat or access.is_approved):
        raise NotFoundError(f"helper_id={helper_id} is not an approved helper")
    require_visible(access.visibility, helper_id)
    if access.is_family_paywalled:
        raise build_paywall_error(family.id)
    if access.Chat:
        return cast(Chat, access.Chat)

    if not (access.is_subscriber or access.is_viewed):
        raise ConflictError(
            "profile_view_required", f"the family has not opened helper_id={helper_id}"
        )
    return _insert_chat(family_id=family.id, helper_id=helper_id, created_by=family.id)


def _open_job_post_chat(helper: User, job_post_id: UUID) -> Chat:
    job_post = get_visible_job_post(helper, job_post_id)
    if chat := find_pair_chat(job_post.family_id, helper.id):
        _switch_job_post(lock_writable_chat(helper, chat.id), job_post.id)
        return chat
    if not _is_approved(helper.id):
        raise ForbiddenError("helper_not_approved", f"helper_id={helper.id} is not approved")
    return _insert_chat(
        family_id=job_post.family_id,
        helper_id=helper.id,
        job_post_id=job_post.id,
        created_by=helper.id,
    )


def _switch_job_post(pair: Pair, job_post_id: UUID) -> None:
    """Make `job_post_id` the chat's subject, and add its row unless it is the latest one shown."""
    chat = pair.chat
    chat.job_post_id = job_post_id
    shown_job_post_id = db.session.scalar(
        select(Message.job_post_id)
        .filter_by(chat_id=chat.id, kind="job_post")
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    if chat.last_sequence_number > 0 and shown_job_post_id != job_post_id:
        consume_rate_limit(JOB_POST_ROW_RATE_LIMIT, "job_post_rows", str(pair.actor.id))
        append_job_post(pair)


def _insert_chat(**values: UUID) -> Chat:
    """Insert the chat, or return the one that a concurrent request inserted for the pair."""
    creator_id = str(values["created_by"])
    consume_rate_limit(NEW_CHAT_RATE_LIMIT, "new_chats", creator_id, error_code="daily_chat_limit")
    return db.session.scalars(CHAT_INSERT, values).one()


def _is_approved(helper_id: UUID) -> bool:
    statement = select(HelperProfile.verify_status).filter_by(user_id=helper_id)
    return db.session.scalar(statement) == "approved"


def _require_id(value: UUID | None, field_name: str) -> UUID:
    if value is None:
        raise InvalidInputError(
            "invalid_input", f"{field_name} is required", {field_name: ["required"]}
        )
    return value
