"""The chats in which helpers answered a job post."""

from sqlalchemy import ColumnElement, Select, func, select, union

from waijai.models.chat import Chat
from waijai.models.job_post import JobPost
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.job_posts import JobAnswer, JobAnswerPage
from waijai.services.access.visibility import UserIdExpression, build_visible_condition
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.common.pagination import fetch_page

# A chat of release 1.0.0 has no row for its post, and names it only in `Chat.job_post_id`.
ANSWER_CHAT_IDS = union(
    select(Message.chat_id).where(Message.job_post_id == JobPost.id).correlate(JobPost),
    select(Chat.id)
    .where(Chat.job_post_id == JobPost.id, Chat.last_sequence_number > 0)
    .correlate(JobPost),
)
IS_ANSWER = Chat.id == func.any(func.array(ANSWER_CHAT_IDS.scalar_subquery()))


def build_answer_count(family_id: UserIdExpression) -> ColumnElement[int]:
    """Count the answers to the statement's `JobPost` row that the family may see."""
    answers = _select_visible_answers(family_id).with_only_columns(func.count())
    return answers.correlate(JobPost).scalar_subquery()


def build_answered_condition(helper_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the SQL condition that the helper answered the statement's `JobPost` row."""
    pair_chat = select(Chat.id).filter_by(family_id=JobPost.family_id, helper_id=helper_id)
    return pair_chat.where(IS_ANSWER).correlate(JobPost).exists()


def fetch_job_answers(job_post: JobPost, query: PageQuery) -> JobAnswerPage:
    statement = _select_visible_answers(job_post.family_id).where(JobPost.id == job_post.id)
    rows, next_cursor = fetch_page(statement, [Chat.last_message_at, Chat.id], query)
    chats = [row.Chat for row in rows]
    helpers = load_user_summaries([chat.helper_id for chat in chats], viewer_id=job_post.family_id)
    items = [
        JobAnswer(
            chat_id=chat.id, helper=helpers[chat.helper_id], last_message_at=chat.last_message_at
        )
        for chat in chats
    ]
    return JobAnswerPage(items=items, next_cursor=next_cursor)


def _select_visible_answers(family_id: UserIdExpression) -> Select[Chat]:
    return select(Chat).where(
        Chat.family_id == JobPost.family_id,
        IS_ANSWER,
        User.id == Chat.helper_id,
        build_visible_condition(family_id),
    )
