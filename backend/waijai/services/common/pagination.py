"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Row, Select, tuple_

from waijai.errors import InvalidInputError
from waijai.extensions import db
from waijai.schemas.base import PageQuery

Int32 = Annotated[int, Field(ge=-(2**31), lt=2**31)]


class MalformedCursorError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_input", "cursor is malformed", {"cursor": ["malformed"]})


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[Any],
    query: PageQuery,
    *,
    is_descending: bool = True,
    parameters: dict[str, Any] | None = None,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be non-null and unique together. They are appended to each row.
    `parameters` holds the values of the `bindparam` names in `statement`.
    """
    if query.cursor is not None:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(query.cursor, sort_columns)
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )
    page_statement = (
        statement.add_columns(*sort_columns)
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    rows = db.session.execute(page_statement, parameters).all()
    if len(rows) <= query.limit:
        return rows, None
    last_key = tuple(rows[query.limit - 1])[-len(sort_columns) :]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()


def _decode_cursor(cursor: str, sort_columns: Sequence[Any]) -> tuple[Any, ...]:
    key_adapter = _get_key_adapter(tuple(column.type.python_type for column in sort_columns))
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise MalformedCursorError from error


@cache
def _get_key_adapter(column_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    key_types = tuple(Int32 if column_type is int else column_type for column_type in column_types)
    return TypeAdapter(tuple[key_types])  # type: ignore[valid-type]
