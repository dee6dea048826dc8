"""Distinguishes the retry of a create from a different request that reuses its client id."""

from collections.abc import Mapping
from uuid import UUID

from waijai.errors import ConflictError
from waijai.extensions import Base


def require_identical_retry(
    record_id: UUID, stored_record: Base, scope: Mapping[str, object], values: Mapping[str, object]
) -> None:
    """Raise 409 unless the request would have created exactly `stored_record`.

    `scope` holds the columns that identify the record's author and parent, and `values` the
    columns that the request's body sets.
    """
    if _find_differing_names(stored_record, scope):
        raise ConflictError("id_in_use", f"id={record_id} belongs to another record")
    if names := _find_differing_names(stored_record, values):
        message = f"id={record_id} was already created with other values of {names}"
        raise ConflictError("already_created", message)


def _find_differing_names(record: Base, values: Mapping[str, object]) -> list[str]:
    return [name for name, value in values.items() if getattr(record, name) != value]
