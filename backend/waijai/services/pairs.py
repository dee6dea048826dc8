"""The two members of a chat during a write: who acts, and whether the other one is told."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from waijai.events import publish_event
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.base import ServerEvent
from waijai.schemas.blocks import Visibility
from waijai.services.visibility import build_visibility

Actor, OtherUser = aliased(User), aliased(User)
MEMBERS_STATEMENT = (
    select(
        Actor,
        OtherUser,
        build_visibility(Actor.id, OtherUser),
        build_visibility(OtherUser.id, Actor),
    )
    .join_from(Actor, OtherUser, OtherUser.id == bindparam("other_id"))
    .where(Actor.id == bindparam("actor_id"))
)


@dataclass(frozen=True)
class Pair:
    chat: Chat
    actor: User
    other_user: User
    # The actor's view of `other_user`.
    visibility: Visibility
    is_actor_visible: bool


def load_pair(chat: Chat, actor_id: UUID) -> Pair:
    """Read both members. The chat's row lock keeps a new block or report out until commit."""
    parameters = {"actor_id": actor_id, "other_id": chat.get_other_user_id(actor_id)}
    row = db.session.execute(MEMBERS_STATEMENT, parameters).one()
    actor, other_user, visibility, actor_visibility = row
    return Pair(chat, actor, other_user, visibility, actor_visibility == "visible")


def publish_pair_event(pair: Pair, server_event: ServerEvent) -> None:
    """Send to the actor's devices, and to the other user's if that user may see the actor."""
    publish_event(pair.actor.id, server_event)
    if pair.is_actor_visible:
        publish_event(pair.other_user.id, server_event)
