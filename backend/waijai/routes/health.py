from apiflask import APIBlueprint
from sqlalchemy import text

from waijai.extensions import db

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health/live")
@blueprint.output({}, status_code=204)
def check_liveness() -> str:
    """Answers while the process runs."""
    return ""


@blueprint.get("/health/ready")
@blueprint.output({}, status_code=204)
def check_readiness() -> str:
    """Answers while the database does."""
    db.session.execute(text("SELECT 1"))
    return ""
