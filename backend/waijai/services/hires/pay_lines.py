"""Converts computed pay lines to the format that responses and frozen statements hold."""

from fractions import Fraction

from waijai.employment.earnings import ExtraLine, SalaryLine, UnpaidLeaveLine
from waijai.employment.statements import AdvanceLine, PayLine
from waijai.schemas.pay_statements import (
    AdjustmentPayLine,
    AdvancePayLine,
    ExtraAmountPayLine,
    ExtraHoursPayLine,
    PayLineResponse,
    SalaryPayLine,
    UnpaidLeavePayLine,
)


def round_for_display(value: Fraction) -> float:
    return float(round(value, 2))


def serialize_line(line: PayLine) -> PayLineResponse:
    if isinstance(line, SalaryLine):
        return SalaryPayLine(
            kind="salary",
            amount_thb=line.amount_thb,
            salary_thb=line.salary_thb,
            first_date=line.dates.first_date,
            last_date=line.dates.last_date,
            day_count=len(line.dates),
            days_in_month=line.days_in_month,
        )
    if isinstance(line, UnpaidLeaveLine):
        return UnpaidLeavePayLine(
            kind="unpaid_leave",
            amount_thb=line.amount_thb,
            day_count=round_for_display(line.day_count),
            daily_rate_thb=round_for_display(line.daily_rate_thb),
            is_capped=line.is_capped,
        )
    if isinstance(line, ExtraLine):
        return _serialize_extra_line(line)
    if isinstance(line, AdvanceLine):
        return AdvancePayLine(
            kind="advance",
            amount_thb=line.amount_thb,
            date=line.advance.date,
            instalment_number=line.instalment_number,
            instalment_count=line.advance.instalment_count,
            due_thb=line.due_thb,
            remaining_thb=line.advance.outstanding_thb,
        )
    return AdjustmentPayLine(kind=line.kind, amount_thb=line.amount_thb, month=line.month)


def _serialize_extra_line(line: ExtraLine) -> ExtraHoursPayLine | ExtraAmountPayLine:
    extra = line.extra
    if extra.kind == "extra_hours":
        return ExtraHoursPayLine(
            kind=extra.kind,
            amount_thb=line.amount_thb,
            date=extra.date,
            hour_count=round_for_display(extra.quantity),
            hourly_rate_thb=line.hourly_rate_thb,
        )
    return ExtraAmountPayLine(
        kind=extra.kind,
        amount_thb=line.amount_thb,
        date=extra.date,
        expense_category=extra.expense_category,
    )
