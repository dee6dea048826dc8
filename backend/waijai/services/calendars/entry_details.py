"""What an entry costs, and what each member may do with it."""

from waijai.clock import get_bangkok_date
from waijai.employment.advances import split_instalments
from waijai.employment.consent import CANCELLATION_CONSENT, Consent, get_leave_cancellation_consent
from waijai.employment.earnings import build_extra_line
from waijai.employment.leave import list_leave_days
from waijai.employment.leave_costs import compute_leave_cost
from waijai.models.hire_entry import HireEntry
from waijai.models.user import User
from waijai.schemas.hire_entries import (
    AdvanceCostResponse,
    EntryAction,
    EntryCost,
    ExtraHoursCostResponse,
    HireEntryDetail,
    HireEntryResponse,
    LeaveCostResponse,
)
from waijai.services.hires.work_records import (
    LEAVE_KINDS,
    WorkRecord,
    build_extra,
    build_leave,
    get_entry_dates,
)

CANCELLATION_ACTIONS: dict[Consent, list[EntryAction]] = {
    "immediate": ["cancel"],
    "needs_agreement": ["request_cancellation"],
    "not_offered": [],
}


def build_entry_detail(user: User, record: WorkRecord, entry: HireEntry) -> HireEntryDetail:
    """`record` covers the leave years of `entry`."""
    cost = compute_entry_cost(record, entry)
    return HireEntryDetail(
        **dict(HireEntryResponse.model_validate(entry)),
        cost=cost,
        actions=list_entry_actions(user, entry, cost),
    )


def compute_entry_cost(record: WorkRecord, entry: HireEntry) -> EntryCost | None:
    """An entry that is not accepted is costed as if it were accepted now."""
    if entry.kind in LEAVE_KINDS:
        leave = build_leave(entry)
        leave_days = (
            record.leave_days
            if entry.status == "accepted"
            else list_leave_days(record.schedule, [*record.leaves, leave])
        )
        cost = compute_leave_cost(record.schedule, leave_days, leave)
        return LeaveCostResponse(type="leave", **vars(cost))
    if entry.kind == "extra_hours":
        line = build_extra_line(record.schedule, build_extra(entry))
        return ExtraHoursCostResponse(
            type="extra_hours", hourly_rate_thb=line.hourly_rate_thb, amount_thb=line.amount_thb
        )
    if entry.amount_thb and entry.instalment_count:
        instalment_thb, last_thb = split_instalments(entry.amount_thb, entry.instalment_count)
        return AdvanceCostResponse(
            type="advance",
            instalment_thb=instalment_thb,
            last_instalment_thb=last_thb,
            repaid_thb=entry.repaid_thb,
        )
    return None


def list_entry_actions(user: User, entry: HireEntry, cost: EntryCost | None) -> list[EntryAction]:
    can_pay_excess = (
        user.role == "family"
        and entry.kind != "unpaid_leave"
        and not entry.is_excess_paid
        and isinstance(cost, LeaveCostResponse)
        and cost.excess_days > 0
    )
    if entry.status == "pending":
        if entry.author_id == user.id:
            return ["withdraw"]
        return ["decline", "accept", "accept_as_paid"] if can_pay_excess else ["decline", "accept"]
    if entry.status != "accepted":
        return []
    if entry.cancellation_requester_id is not None:
        return ["withdraw"] if entry.cancellation_requester_id == user.id else ["decline", "accept"]
    cancellation_actions = CANCELLATION_ACTIONS[_get_cancellation_consent(user, entry, cost)]
    return ["pay_excess", *cancellation_actions] if can_pay_excess else cancellation_actions


def _get_cancellation_consent(user: User, entry: HireEntry, cost: EntryCost | None) -> Consent:
    if not isinstance(cost, LeaveCostResponse):
        return CANCELLATION_CONSENT[entry.kind][user.role]
    return get_leave_cancellation_consent(
        user.role, get_entry_dates(entry), get_bangkok_date(), has_deduction=cost.deduction_thb > 0
    )
