from apiflask import APIBlueprint

from waijai.api.authorization import load_resource, require_entitled_user, require_role
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.job_posts import (
    JobAnswerPage,
    JobPostInput,
    JobPostPage,
    JobPostResponse,
    JobPostStatusInput,
    NewJobPostInput,
)
from waijai.services.discovery.job_answers import fetch_job_answers
from waijai.services.discovery.job_posts import (
    add_job_post,
    change_job_post_status,
    delete_own_job_post,
    edit_job_post,
    fetch_own_job_posts,
    get_own_job_post,
    lock_own_job_post,
)

blueprint = APIBlueprint("job_posts", __name__)


@blueprint.get("/job-posts")
@require_role("family")
@blueprint.input(PageQuery, location="query")
@blueprint.output(JobPostPage)
def list_job_posts(user: User, query_data: PageQuery) -> JobPostPage:
    return fetch_own_job_posts(user, query_data)


@blueprint.get("/job-posts/<uuid:job_post_id>/answers")
@require_role("family")
@load_resource(get_own_job_post)
@blueprint.input(PageQuery, location="query")
@blueprint.output(JobAnswerPage)
def list_job_answers(_user: User, job_post: JobPost, query_data: PageQuery) -> JobAnswerPage:
    """The helpers who answered the post, by their chat's latest message."""
    return fetch_job_answers(job_post, query_data)


@blueprint.post("/job-posts")
@require_role("family")
@require_entitled_user
@blueprint.input(NewJobPostInput)
@blueprint.output(JobPostResponse, status_code=201)
def create_job_post(user: User, json_data: NewJobPostInput) -> JobPostResponse:
    return JobPostResponse.model_validate(add_job_post(user, json_data))


@blueprint.put("/job-posts/<uuid:job_post_id>")
@require_role("family")
@load_resource(lock_own_job_post)
@require_entitled_user
@blueprint.input(JobPostInput)
@blueprint.output(JobPostResponse)
def update_job_post(user: User, job_post: JobPost, json_data: JobPostInput) -> JobPostResponse:
    return JobPostResponse.model_validate(edit_job_post(job_post, json_data))


@blueprint.put("/job-posts/<uuid:job_post_id>/status")
@require_role("family")
@load_resource(lock_own_job_post)
@blueprint.input(JobPostStatusInput)
@blueprint.output(JobPostResponse)
def set_job_post_status(
    user: User, job_post: JobPost, json_data: JobPostStatusInput
) -> JobPostResponse:
    return JobPostResponse.model_validate(change_job_post_status(user, job_post, json_data.status))


@blueprint.delete("/job-posts/<uuid:job_post_id>")
@require_role("family")
@load_resource(lock_own_job_post)
@blueprint.output({}, status_code=204)
def delete_job_post(user: User, job_post: JobPost) -> str:
    delete_own_job_post(job_post)
    return ""
