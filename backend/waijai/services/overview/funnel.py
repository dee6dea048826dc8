"""When each family first reached a chat, an interview and a hire."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, Subquery, func, select

from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.hire import Hire
from waijai.models.interview import Interview
from waijai.models.message import Message
from waijai.models.user import User
from waijai.schemas.overview import Funnel


def _select_first_times(time: SQLColumnExpression[Any]) -> Select[Any, Any]:
    return select(Chat.family_id, func.min(time).label("reached_at")).group_by(Chat.family_id)


FIRST_CHATS = (
    _select_first_times(Message.sent_at)
    .where(Message.chat_id == Chat.id, Message.sequence_number == 1)
    .subquery()
)
# `reached_at` is the agreed time, which may lie in the future.
FIRST_INTERVIEWS = (
    _select_first_times(Interview.scheduled_at)
    .where(Interview.chat_id == Chat.id, Interview.status == "scheduled")
    .subquery()
)
FIRST_HIRES = _select_first_times(Hire.started_at).where(Hire.chat_id == Chat.id).subquery()


def compute_funnel(signed_up_since: datetime, now: datetime) -> Funnel:
    families = select(func.count(User.id)).where(
        User.role == "family", User.created_at >= signed_up_since
    )

    def count_families(step: Subquery) -> int:
        statement = families.where(step.c.family_id == User.id, step.c.reached_at <= now)
        return db.session.execute(statement).scalar_one()

    return Funnel(
        sign_up_count=db.session.execute(families).scalar_one(),
        chat_count=count_families(FIRST_CHATS),
        interview_count=count_families(FIRST_INTERVIEWS),
        hire_count=count_families(FIRST_HIRES),
    )
