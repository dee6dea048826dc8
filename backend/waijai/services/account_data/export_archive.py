"""Writes a user's data as a ZIP file, one batch of rows or block of a file at a time."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping, func, select

from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.extensions import db
from waijai.models.helper_submission import HelperSubmission
from waijai.models.media_file import MediaFile
from waijai.models.user import User
from waijai.services.access.entitlements import is_paywalled
from waijai.services.access.log_visibility import build_closed_photo_condition
from waijai.services.account_data.export_tables import EXPORTED_TABLES, ExportedTable
from waijai.services.accounts.user_summaries import load_user_summaries
from waijai.services.media.attachments import list_received_attachments
from waijai.services.media.helper_media import build_retained_condition
from waijai.services.media.media_purposes import MEDIA_POLICIES
from waijai.transactions import transaction

BATCH_ROW_COUNT = 1000

Record = dict[str, Any]


def write_archive(user_id: UUID, archive_path: Path) -> None:
    """No transaction may be open, and none is left open."""
    with ZipFile(archive_path, "w", ZIP_DEFLATED) as archive:
        with transaction():
            # Every file shows the same instant, so no row names one that the archive lacks.
            db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            user = db.session.get_one(User, user_id)
            _write_tables(archive, user)
            media_keys = _list_media_keys(user)

        for key in media_keys:
            # A video has either its source or its renditions.
            with (
                suppress(FileNotFoundError),
                get_adapters().media_storage.open_local_path(key) as path,
            ):
                archive.write(path, f"media/{key}", ZIP_STORED)


def _write_tables(archive: ZipFile, user: User) -> None:
    is_text_withheld = is_paywalled(user)
    summary = {"exportedAt": get_current_time(), "isReceivedTextWithheld": is_text_withheld}
    archive.writestr("export.json", to_json(summary, indent=2))
    _write_records(archive, "consents", _list_consents(user))
    for table in EXPORTED_TABLES:
        records = _read_records(table, user.id, is_text_withheld=is_text_withheld)
        _write_records(archive, to_camel(table.model.__tablename__), records)


def _write_records(archive: ZipFile, name: str, records: Iterable[Record]) -> None:
    """Write a JSON array with one record on each line."""
    with archive.open(f"{name}.json", "w", force_zip64=True) as file:
        file.write(b"[")
        for index, record in enumerate(records):
            file.write((b",\n" if index else b"\n") + to_json(record))
        file.write(b"\n]\n")


def _read_records(
    table: ExportedTable, user_id: UUID, *, is_text_withheld: bool
) -> Iterator[Record]:
    """Yield the table's rows, with a name after each user id."""
    result = db.session.execute(
        table.build_statement().execution_options(yield_per=BATCH_ROW_COUNT),
        {"user_id": user_id, "is_paywalled": is_text_withheld},
    )
    user_columns = table.list_user_column_names()
    keys = {name: to_camel(name) for name in table.column_names.split()}
    name_keys = {name: to_camel(f"{name.removesuffix('_id')}_name") for name in user_columns}
    for rows in result.mappings().partitions():
        names = _load_names(user_id, rows, user_columns)
        for row in rows:
            record = {}
            for column_name, value in row.items():
                record[keys[column_name]] = value
                if column_name in name_keys:
                    record[name_keys[column_name]] = names.get(value)
            yield record


def _load_names(
    viewer_id: UUID, rows: Sequence[RowMapping], user_columns: list[str]
) -> dict[UUID, str | None]:
    user_ids = {row[name] for row in rows for name in user_columns} - {None}
    summaries = load_user_summaries(user_ids, viewer_id=viewer_id)
    return {user_id: summary.display_name for user_id, summary in summaries.items()}


def _list_consents(user: User) -> list[Record]:
    # No profile can be submitted without the consent to a background check.
    first_submission_time = db.session.scalar(
        select(func.min(HelperSubmission.submitted_at)).filter_by(helper_id=user.id)
    )
    times = {"terms": user.terms_accepted_at, "background_check": first_submission_time}
    return [{"subject": subject, "givenAt": time} for subject, time in times.items() if time]


def _list_media_keys(user: User) -> list[str]:
    own_files = select(MediaFile).where(
        MediaFile.owner_id == user.id,
        build_retained_condition(),
        ~build_closed_photo_condition(user.id),
    )
    media_files = [*db.session.scalars(own_files), *list_received_attachments(user)]
    return sorted(
        key for file in media_files for key in MEDIA_POLICIES[file.purpose].list_keys(file.id)
    )
