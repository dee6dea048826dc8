from apiflask import APIBlueprint

from waijai.api.authorization import (
    MEMBER_ROLES,
    load_resource,
    require_entitled_user,
    require_role,
)
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.tasks import (
    CompletedOccurrencePage,
    CompletionQuery,
    TaskEditInput,
    TaskInput,
    TaskPage,
    TaskQuery,
    TaskResponse,
    TickInput,
)
from waijai.services.hires import task_lists, tasks
from waijai.services.hires.hires import LockedHire, get_member_hire, lock_writable_hire
from waijai.services.hires.tasks import LockedTask, lock_writable_task

blueprint = APIBlueprint("tasks", __name__)


@blueprint.get("/hires/<uuid:hire_id>/tasks")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_hire)
@require_entitled_user
@blueprint.input(TaskQuery, location="query")
@blueprint.output(TaskPage)
def list_tasks(_user: User, hire: Hire, query_data: TaskQuery) -> TaskPage:
    return task_lists.list_tasks(hire, query_data)


@blueprint.get("/hires/<uuid:hire_id>/completions")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_hire)
@require_entitled_user
@blueprint.input(CompletionQuery, location="query")
@blueprint.output(CompletedOccurrencePage)
def list_completions(
    _user: User, hire: Hire, query_data: CompletionQuery
) -> CompletedOccurrencePage:
    return task_lists.list_completed_occurrences(hire, query_data)


@blueprint.post("/hires/<uuid:hire_id>/tasks")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_hire)
@blueprint.input(TaskInput)
@blueprint.output(TaskResponse, status_code=201)
def create_task(_user: User, locked: LockedHire, json_data: TaskInput) -> TaskResponse:
    return tasks.add_task(locked, json_data)


@blueprint.put("/tasks/<uuid:task_id>")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_task)
@blueprint.input(TaskEditInput)
@blueprint.output(TaskResponse)
def update_task(_user: User, locked: LockedTask, json_data: TaskEditInput) -> TaskResponse:
    return tasks.edit_task(locked, json_data)


@blueprint.delete("/tasks/<uuid:task_id>")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_task)
@blueprint.output({}, status_code=204)
def delete_task(_user: User, locked: LockedTask) -> str:
    tasks.delete_hire_task(locked)
    return ""


@blueprint.post("/tasks/<uuid:task_id>/ticks")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_task)
@blueprint.input(TickInput)
@blueprint.output(TaskResponse)
def tick_task(_user: User, locked: LockedTask, json_data: TickInput) -> TaskResponse:
    return tasks.apply_tick(locked, json_data)
