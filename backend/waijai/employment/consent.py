"""Which member of a hire must agree to an entry, or to its cancellation."""

from typing import Literal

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
# Only the member who loses by a cancellation cancels at once. Both lose by that of leave: the
# helper her days off, and the family the restored balance or pay.
CANCELLATION_CONSENT: dict[HireEntryKind, dict[Role, Consent]] = {
    "annual_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "personal_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "unpaid_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "sick_leave": {"helper": "needs_agreement", "family": "needs_agreement"},
    "family_away": {"helper": "not_offered", "family": "needs_agreement"},
    "bonus": {"helper": "immediate", "family": "needs_agreement"},
    "extra_hours": {"helper": "immediate", "family": "needs_agreement"},
    "expense": {"helper": "immediate", "family": "needs_agreement"},
    "advance": {"helper": "needs_agreement", "family": "immediate"},
}


def needs_agreement(kind: HireEntryKind, author_role: Role) -> bool:
    return RECORDING_CONSENT[kind][author_role] == "needs_agreement"
