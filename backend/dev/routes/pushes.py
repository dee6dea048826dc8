"""The pushes that this server process has sent."""

from typing import Any, cast
from uuid import UUID

from apiflask import APIBlueprint

from dev.fakes.push import FakePushGateway
from waijai.context import get_adapters

blueprint = APIBlueprint("dev_pushes", __name__)


@blueprint.get("/pushes/<uuid:user_id>")
def list_recorded_pushes(user_id: UUID) -> dict[str, Any]:
    sent_pushes = cast(FakePushGateway, get_adapters().push_gateway).sent_pushes
    return {"items": [payload for recipient_id, payload in sent_pushes if recipient_id == user_id]}
