from apiflask import APIBlueprint

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.overview import Overview
from waijai.services.overview.overview import load_overview

blueprint = APIBlueprint("overview", __name__)


@blueprint.get("/admin/overview")
@require_role("admin")
@blueprint.output(Overview)
def get_overview(_admin: User) -> Overview:
    """Returns the figures that a periodic job stored at `computedAt`."""
    return load_overview()
