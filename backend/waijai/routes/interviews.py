from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.interviews import (
    InterviewAcceptanceInput,
    InterviewInput,
    InterviewResponse,
    OpenInterviewPage,
)
from waijai.services.access.chat_access import lock_writable_chat
from waijai.services.access.pairs import Pair
from waijai.services.hires import interviews
from waijai.services.hires.interviews import LockedInterview

blueprint = APIBlueprint("interviews", __name__)


@blueprint.get("/interviews")
@require_role(*MEMBER_ROLES)
@blueprint.input(PageQuery, location="query")
@blueprint.output(OpenInterviewPage)
def list_open_interviews(user: User, query_data: PageQuery) -> OpenInterviewPage:
    return interviews.list_open_interviews(user, query_data)


@blueprint.post("/chats/<uuid:chat_id>/interviews")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_chat)
@blueprint.input(InterviewInput)
@blueprint.output(InterviewResponse, status_code=201)
def create_interview(_user: User, pair: Pair, json_data: InterviewInput) -> InterviewResponse:
    return interviews.propose_interview(pair, json_data)


@blueprint.post("/interviews/<uuid:interview_id>/accept")
@require_role(*MEMBER_ROLES)
@load_resource(interviews.lock_received_interview)
@blueprint.input(InterviewAcceptanceInput)
@blueprint.output(InterviewResponse)
def accept_interview(
    _user: User, locked: LockedInterview, json_data: InterviewAcceptanceInput
) -> InterviewResponse:
    return interviews.schedule_interview(locked, json_data.scheduled_at)


@blueprint.post("/interviews/<uuid:interview_id>/decline")
@require_role(*MEMBER_ROLES)
@load_resource(interviews.lock_received_interview)
@blueprint.output(InterviewResponse)
def decline_interview(_user: User, locked: LockedInterview) -> InterviewResponse:
    return interviews.decline_interview(locked)


@blueprint.post("/interviews/<uuid:interview_id>/cancel")
@require_role(*MEMBER_ROLES)
@load_resource(interviews.lock_member_interview)
@blueprint.output(InterviewResponse)
def cancel_interview(_user: User, locked: LockedInterview) -> InterviewResponse:
    return interviews.cancel_interview(locked)
