"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, bindparam, tuple_

from waijai.errors import InvalidInputError
from waijai.extensions import db
from waijai.schemas.base import PageQuery
from waijai.services.common.statements import AnyRow, AnySelect

PageRows = tuple[Sequence[AnyRow], str | None]
Int32 = Annotated[int, Field(ge=-(2**31), lt=2**31)]


class MalformedCursorError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_input", "cursor is malformed", {"cursor": ["malformed"]})


@dataclass(frozen=True)
class Pager:
    """Pages through `statement`. A module constant builds its statements only once.

    `sort_columns` must be non-null and unique together. They are appended to each row.
    """

    statement: AnySelect
    sort_columns: Sequence[Any]
    is_descending: bool = True

    def fetch_page(self, query: PageQuery, parameters: dict[str, Any] | None = None) -> PageRows:
        """Return one page of rows and the next cursor.

        `parameters` holds the values of the `bindparam` names in `statement`.
        """
        statement = self._first_page_statement
        parameters = {**(parameters or {}), "row_limit": query.limit + 1}
        if query.cursor is not None:
            statement = self._later_page_statement
            cursor_key = _decode_cursor(query.cursor, self.sort_columns)
            parameters |= {f"cursor_{index}": value for index, value in enumerate(cursor_key)}
        rows = db.session.execute(statement, parameters).all()
        if len(rows) <= query.limit:
            return rows, None
        last_key = tuple(rows[query.limit - 1])[-len(self.sort_columns) :]
        return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()

    @cached_property
    def _first_page_statement(self) -> AnySelect:
        order = (column.desc() if self.is_descending else column for column in self.sort_columns)
        return (
            self.statement.add_columns(*self.sort_columns)
            .order_by(*order)
            .limit(bindparam("row_limit", type_=Integer()))
        )

    @cached_property
    def _later_page_statement(self) -> AnySelect:
        sort_key = tuple_(*self.sort_columns)
        cursor_key = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(self.sort_columns)
            )
        )
        return self._first_page_statement.where(
            sort_key < cursor_key if self.is_descending else sort_key > cursor_key
        )


def fetch_page(
    statement: AnySelect,
    sort_columns: Sequence[Any],
    query: PageQuery,
    *,
    is_descending: bool = True,
) -> PageRows:
    """Return one page of a statement that was built for this call, and the next cursor."""
    return Pager(statement, sort_columns, is_descending).fetch_page(query)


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
