"""Types, parameters and execution of statements that are built once, as module constants."""

from collections.abc import Iterable, Mapping
from typing import Any

from sqlalchemy import (
    BindParameter,
    CursorResult,
    Date,
    DateTime,
    Executable,
    Row,
    Select,
    bindparam,
)

from waijai.clock import get_bangkok_date, get_current_time
from waijai.extensions import db

AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]

# These parameters read the clock at each execution. A plain value would keep the time of import.
NOW = bindparam(None, callable_=get_current_time, type_=DateTime(timezone=True))
TODAY = bindparam(None, callable_=get_bangkok_date, type_=Date())


def execute_without_orm(
    statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[Any]:
    """Flush, and run a statement that loads and changes no object of the session."""
    db.session.flush()
    return db.session.connection().execute(statement, parameters)


def bind_columns(prefix: str, names: Iterable[str]) -> dict[str, BindParameter[Any]]:
    """Map each column name to a parameter. `prefix` keeps the writes of one statement apart."""
    return {name: bindparam(prefix + name) for name in names}


def read_parameters(prefix: str, names: Iterable[str], source: object) -> dict[str, Any]:
    """Return the parameters of `bind_columns`, from the attributes of `source`."""
    return {prefix + name: getattr(source, name) for name in names}
