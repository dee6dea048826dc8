"""Export and deletion of the user's own data."""

from apiflask import APIBlueprint, FileSchema
from flask import Response
from flask_limiter.util import get_remote_address

from waijai.api.authorization import ALL_ROLES, require_role
from waijai.models.user import User
from waijai.schemas.account_export import CurrentExport
from waijai.schemas.auth import CodeInput, CodeRequestInput, DeletionResult
from waijai.services.account_data.account_deletion import delete_account, delete_account_by_code
from waijai.services.account_data.account_export import (
    build_archive_response,
    get_current_export,
    request_export,
)
from waijai.services.accounts.email_codes import send_code

blueprint = APIBlueprint("account_data", __name__)


@blueprint.post("/me/export")
@require_role(*ALL_ROLES)
@blueprint.output(CurrentExport, status_code=202)
def start_export(user: User) -> CurrentExport:
    """Start building an archive of the user's data, unless one is being built."""
    return request_export(user)


@blueprint.get("/me/export")
@require_role(*ALL_ROLES)
@blueprint.output(CurrentExport)
def get_export(user: User) -> CurrentExport:
    return get_current_export(user)


@blueprint.get("/me/export/archive")
@require_role(*ALL_ROLES)
@blueprint.output(FileSchema(), content_type="application/zip")
def download_export(user: User) -> Response:
    return build_archive_response(user)


@blueprint.delete("/me")
@require_role(*ALL_ROLES)
@blueprint.output({}, status_code=204)
def delete_me(user: User) -> str:
    delete_account(user)
    return ""


@blueprint.post("/auth/deletion/request")
@blueprint.input(CodeRequestInput)
@blueprint.output({}, status_code=204)
def request_deletion_code(json_data: CodeRequestInput) -> str:
    """Mail a deletion code. The response is the same for known and unknown addresses."""
    send_code(json_data.email, "deletion", json_data.ui_lang, get_remote_address())
    return ""


@blueprint.post("/auth/deletion/confirm")
@blueprint.input(CodeInput)
@blueprint.output(DeletionResult)
def confirm_deletion(json_data: CodeInput) -> DeletionResult:
    """Delete the address's account, if it has one. This also works while it is suspended."""
    return DeletionResult(user_id=delete_account_by_code(json_data.email, json_data.code))
