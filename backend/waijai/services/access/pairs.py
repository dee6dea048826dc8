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
from waijai.schemas.chats import ChatUpdatedEvent
from waijai.schemas.messages import MessageNewEvent
from waijai.schemas.offers import OfferUpdatedEvent
from waijai.schemas.tasks import TaskUpdatedEvent
from waijai.services.access.entitlements import build_paywalled_condition
from waijai.services.access.visibility import build_visibility, combine_visibilities

# Their payloads hold text for which a paywalled family gets 402 over HTTP.
PAYWALLED_EVENTS = (MessageNewEvent, OfferUpdatedEvent, TaskUpdatedEvent)

Actor, OtherUser = aliased(User), aliased(User)
MEMBERS_STATEMENT = (
    select(
        Actor,
        OtherUser,
        build_visibility(Actor.id, OtherUser),
        build_visibility(OtherUser.id, Actor),
        build_paywalled_condition(bindparam("family_id")),
    )
    .join_from(Actor, OtherUser, OtherUser.id == bindparam("other_id"))
    .where(Actor.id == bindparam("actor_id"))
)


@dataclass(frozen=True)
class Pair:
    chat: Chat
    actor: User
    other_user: User
    # `visibility` is the actor's view of `other_user`.
    visibility: Visibility
    # `reverse_visibility` is the view that `other_user` has of the actor.
    reverse_visibility: Visibility
    is_family_paywalled: bool

    @property
    def is_actor_visible(self) -> bool:
        return self.reverse_visibility == "visible"

    @property
    def shared_visibility(self) -> Visibility:
        """The actor's access to records that both members read, such as tasks."""
        is_reported = self.reverse_visibility == "hidden"
        return combine_visibilities(self.visibility, is_reported=is_reported)

    def is_paywalled(self, member: User) -> bool:
        return self.is_family_paywalled and member.id == self.chat.family_id


def load_pair(chat: Chat, actor_id: UUID) -> Pair:
    """Read both members. The chat's row lock keeps a new block or report out until commit."""
    parameters = {
        "actor_id": actor_id,
        "other_id": chat.get_other_user_id(actor_id),
        "family_id": chat.family_id,
    }
    return Pair(chat, *db.session.execute(MEMBERS_STATEMENT, parameters).one())


def publish_pair_event(pair: Pair, server_event: ServerEvent) -> None:
    """Send to the actor's devices, and to the other user's if that user may see the actor."""
    for member in (pair.actor, pair.other_user) if pair.is_actor_visible else (pair.actor,):
        if pair.is_paywalled(member) and isinstance(server_event, PAYWALLED_EVENTS):
            publish_event(member.id, ChatUpdatedEvent(chat_id=pair.chat.id))
        else:
            publish_event(member.id, server_event)
