"""The life of an export: requested, built by a background job, downloaded, erased."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from flask import Response
from sqlalchemy import ColumnElement, or_, select, update

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.errors import NotFoundError
from waijai.events import enqueue_job
from waijai.extensions import db
from waijai.models.account_export import AccountExport
from waijai.models.user import User
from waijai.schemas.account_export import CurrentExport
from waijai.services.access.user_locks import lock_existing_user
from waijai.services.account_data.export_archive import write_archive
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.media.media_serving import build_file_response
from waijai.transactions import release_connection, transaction

EXPORT_RATE_LIMIT = "10/hour"
EXPORT_LIFETIME = timedelta(days=3)
# After this time another worker takes over, since the first has probably crashed.
BUILD_TIMEOUT = timedelta(minutes=15)
PENDING_TIMEOUT = timedelta(hours=1)


def get_current_export(user: User) -> CurrentExport:
    return CurrentExport.model_validate({"export": _find_export(user)})


@transaction()
def request_export(user: User) -> CurrentExport:
    """Replace the user's archive with a new one. While one is pending, this changes nothing."""
    lock_existing_user(user)
    export = _find_export(user)
    if export is None or export.status != "pending":
        consume_rate_limit(EXPORT_RATE_LIMIT, "exports", str(user.id))
        expire_exports(user.id)
        export = AccountExport(user_id=user.id, expires_at=get_current_time() + EXPORT_LIFETIME)
        db.session.add(export)
        db.session.flush()
        enqueue_job("build_account_export", str(export.id))
    return CurrentExport.model_validate({"export": export})


def build_archive_response(user: User) -> Response:
    export = _find_export(user)
    if export is None or export.status != "ready":
        raise NotFoundError(f"user_id={user.id} has no ready export")
    key = _build_archive_key(export.id)
    release_connection()
    response = build_file_response(key, "application/zip", "no-store")
    response.headers["Content-Disposition"] = "attachment; filename=waijai-data.zip"
    return response


def build_pending_export(export_id: UUID) -> None:
    with transaction():
        user_id = db.session.scalar(
            update(AccountExport)
            .where(AccountExport.id == export_id, _build_claimable_condition())
            .values(started_at=get_current_time())
            .returning(AccountExport.user_id)
        )
    if user_id is None:
        return
    try:
        size_bytes = _store_archive(export_id, user_id)
    except Exception:
        _finish_export(export_id, status="failed")
        raise
    _finish_export(export_id, status="ready", size_bytes=size_bytes)


def expire_exports(user_id: UUID) -> None:
    """Make the user's archives unavailable, and erase them after the commit."""
    statement = update(AccountExport).filter_by(user_id=user_id)
    expired_ids = db.session.scalars(
        statement.values(expires_at=get_current_time()).returning(AccountExport.id)
    )
    if expired_ids.all():
        enqueue_job("erase_expired_exports")


@transaction()
def resume_pending_exports() -> None:
    """Enqueue the exports whose job was lost, and give up on those that keep failing."""
    is_overdue = AccountExport.requested_at < get_current_time() - PENDING_TIMEOUT
    db.session.execute(
        update(AccountExport)
        .where(_build_claimable_condition(), is_overdue)
        .values(status="failed")
    )
    for export_id in db.session.scalars(
        select(AccountExport.id).where(_build_claimable_condition())
    ):
        enqueue_job("build_account_export", str(export_id))


def erase_expired_exports() -> None:
    statement = (
        select(AccountExport)
        .where(AccountExport.expires_at <= get_current_time())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while export := db.session.scalar(statement):
        with transaction():
            get_adapters().media_storage.delete_file(_build_archive_key(export.id))
            db.session.delete(export)


def _find_export(user: User) -> AccountExport | None:
    return db.session.scalar(
        select(AccountExport)
        .where(AccountExport.user_id == user.id, AccountExport.expires_at > get_current_time())
        .order_by(AccountExport.requested_at.desc())
        .limit(1)
    )


def _build_archive_key(export_id: UUID) -> str:
    return f"exports/{export_id}.zip"


def _build_claimable_condition() -> ColumnElement[bool]:
    now = get_current_time()
    is_unclaimed = or_(
        AccountExport.started_at.is_(None), AccountExport.started_at < now - BUILD_TIMEOUT
    )
    return (AccountExport.status == "pending") & (AccountExport.expires_at > now) & is_unclaimed


def _store_archive(export_id: UUID, user_id: UUID) -> int:
    """Return the archive's size in bytes."""
    with TemporaryDirectory() as directory:
        archive_path = Path(directory) / "archive.zip"
        write_archive(user_id, archive_path)
        get_adapters().media_storage.save_file(_build_archive_key(export_id), archive_path)
        return archive_path.stat().st_size


def _finish_export(export_id: UUID, **values: object) -> None:
    statement = update(AccountExport).filter_by(id=export_id).values(values)
    # The update waits for a running erasure, which may have preceded the file.
    with transaction():
        is_erased = db.session.scalar(statement.returning(AccountExport.id)) is None
    if is_erased:
        get_adapters().media_storage.delete_file(_build_archive_key(export_id))
