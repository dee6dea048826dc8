"""Statements that are module constants, which are built at import."""

import sys
from datetime import date
from uuid import UUID

from sqlalchemy import BindParameter, ClauseElement, select
from sqlalchemy.sql.visitors import iterate

from waijai.clock import get_current_time
from waijai.models.user import User
from waijai.services.access.chat_access import PairLock
from waijai.services.common.pagination import Pager


def list_clauses(constant):
    values = vars(constant).values() if isinstance(constant, Pager | PairLock) else [constant]
    return [value for value in values if isinstance(value, ClauseElement)]


def has_fixed_date_or_id(constant):
    return any(
        isinstance(element, BindParameter) and isinstance(element.value, date | UUID)
        for clause in list_clauses(constant)
        for element in iterate(clause)
    )


def test_no_constant_holds_a_date_or_an_id_from_import_time():
    constant_names = [
        f"{module_name}.{name}"
        for module_name, module in list(sys.modules.items())
        if module_name.startswith("waijai.")
        for name, constant in vars(module).items()
        if name.isupper() and has_fixed_date_or_id(constant)
    ]

    assert constant_names == []


def test_fixed_time_is_detected_in_a_pager():
    statement = select(User).where(User.last_active_at < get_current_time())

    assert has_fixed_date_or_id(Pager(statement, [User.id]))
