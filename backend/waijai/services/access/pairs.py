"""The two members of a chat during a write: who acts, and whether the other one is told."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import aliased

from waijai.errors import NotFoundError
from waijai.events import RoomId, publish_event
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
from waijai.services.common.statements import AnyRow, AnySelect

# Their payloads hold text for which a paywalled family gets 402 over HTTP.
PAYWALLED_EVENTS = (MessageNewEvent, OfferUpdatedEvent, TaskUpdatedEvent)

Actor, OtherUser = aliased(User, name="actor"), aliased(User, name="other")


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


def add_access_columns(statement: AnySelect) -> AnySelect:
    """Extend `statement` to the access read of `read_pair`, for the parameter `chat_id`."""
    other_id = case((Chat.family_id == Actor.id, Chat.helper_id), else_=Chat.family_id)
    return statement.add_columns(
        OtherUser,
        build_visibility(Actor.id, OtherUser).label("visibility"),
        build_visibility(OtherUser.id, Actor).label("reverse_visibility"),
        build_paywalled_condition(Chat.family_id).label("is_family_paywalled"),
    ).where(
        Chat.id == bindparam("chat_id"), Actor.id == bindparam("actor_id"), OtherUser.id == other_id
    )


ACCESS_STATEMENT = add_access_columns(select())


def read_pair(
    chat: Chat, actor: User, statement: AnySelect = ACCESS_STATEMENT, **parameters: object
) -> tuple[Pair, AnyRow]:
    """Run the access read. The chat's row lock keeps a new block or report out until commit."""
    parameters |= {"chat_id": chat.id, "actor_id": actor.id}
    row = db.session.execute(statement, parameters).first()
    if row is None:
        raise NotFoundError(f"the record was deleted before chat_id={chat.id} was locked")
    pair = Pair(
        chat, actor, row.other, row.visibility, row.reverse_visibility, row.is_family_paywalled
    )
    return pair, row


def load_pair(chat: Chat, actor_id: UUID) -> Pair:
    pair, _row = read_pair(chat, db.session.get_one(User, actor_id))
    return pair


def publish_pair_event(pair: Pair, server_event: ServerEvent) -> None:
    """Send to the actor's devices, and to the other user's if that user may see the actor."""
    room_ids: list[RoomId] = []
    for member in (pair.actor, pair.other_user) if pair.is_actor_visible else (pair.actor,):
        if pair.is_paywalled(member) and isinstance(server_event, PAYWALLED_EVENTS):
            publish_event(member.id, ChatUpdatedEvent(chat_id=pair.chat.id))
        else:
            room_ids.append(member.id)
    publish_event(room_ids, server_event)
