from uuid import UUID

from apiflask import APIBlueprint

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.job_posts import JobBoardPage, JobBoardPost, JobBoardQuery
from waijai.services.discovery.job_board import fetch_board_posts, get_board_post

blueprint = APIBlueprint("job_board", __name__)


@blueprint.get("/job-board")
@require_role("helper")
@blueprint.input(JobBoardQuery, location="query")
@blueprint.output(JobBoardPage)
def list_job_board(user: User, query_data: JobBoardQuery) -> JobBoardPage:
    return fetch_board_posts(user, query_data)


@blueprint.get("/job-board/<uuid:job_post_id>")
@require_role("helper")
@blueprint.output(JobBoardPost)
def get_job_board_post(user: User, job_post_id: UUID) -> JobBoardPost:
    return get_board_post(user, job_post_id)
