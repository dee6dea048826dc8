from apiflask import APIBlueprint

from waijai.api.authorization import ALL_ROLES, require_role
from waijai.models.user import User
from waijai.schemas.me import Me
from waijai.services.me import build_me

blueprint = APIBlueprint("me", __name__)


@blueprint.get("/me")
@require_role(*ALL_ROLES)
@blueprint.output(Me)
def get_me(user: User) -> Me:
    return build_me(user)
