"""Which member of a hire must agree to an entry, or to its cancellation."""

from datetime import date
from typing import Literal

from waijai.employment.dates import DateRange
from waijai.enums import HireEntryKind, Role

# "immediate": it applies at once. "needs_agreement": the other member accepts or declines it.
Consent = Literal["immediate", "needs_agreement", "not_offered"]

# By kind, and by the role of the member who acts.
RECORDING_CONSENT: dict[HireEntryKind, dict[Role, Consent]] = {
    "annual_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "personal_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "unpaid_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "sick_leave": {"helper": "immediate", "family": "needs_agreement"},
    "family_away": {"helper": "not_offered", "family": "immediate"},
    "bonus": {"helper": "not_offered", "family": "immediate"},
    "extra_hours": {"helper": "needs_agreement", "family": "immediate"},
    "expense": {"helper": "needs_agreement", "family": "immediate"},
    "advance": {"helper": "needs_agreement", "family": "needs_agreement"},
}
# A member cancels at once if the other one loses nothing. For leave that depends on its dates.
CANCELLATION_CONSENT: dict[HireEntryKind, dict[Role, Consent]] = {
    "family_away": {"helper": "not_offered", "family": "needs_agreement"},
    "bonus": {"helper": "immediate", "family": "needs_agreement"},
    "extra_hours": {"helper": "immediate", "family": "needs_agreement"},
    "expense": {"helper": "immediate", "family": "needs_agreement"},
    "advance": {"helper": "needs_agreement", "family": "immediate"},
}


def needs_agreement(kind: HireEntryKind, author_role: Role) -> bool:
    return RECORDING_CONSENT[kind][author_role] == "needs_agreement"


def get_leave_cancellation_consent(
    role: Role, dates: DateRange, today: date, *, has_deduction: bool
) -> Consent:
    """Return what `role` needs to cancel accepted leave on `dates`.

    The helper loses the days off that are not over. The family loses the deduction, and the balance
    that is restored for days already taken.
    """
    does_helper_lose = today <= dates.last_date
    does_family_lose = has_deduction or dates.first_date <= today
    does_other_member_lose = does_family_lose if role == "helper" else does_helper_lose
    return "needs_agreement" if does_other_member_lose else "immediate"
