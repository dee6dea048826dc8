from datetime import timedelta

from waijai.adapters.interfaces import VerifiedReceipt
from waijai.clock import get_current_time
from waijai.enums import SubscriptionStatus

REMAINING_PERIODS: dict[SubscriptionStatus, timedelta] = {
    "none": timedelta(0),
    "active": timedelta(days=30),
    "past_due": timedelta(0),
    "cancelled": timedelta(days=30),
}


class FakeReceiptVerifier:
    """Accepts "test-receipt:<status>:<external id>"."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        for status, remaining_period in REMAINING_PERIODS.items():
            prefix = f"test-receipt:{status}:"
            if receipt.startswith(prefix):
                period_end = get_current_time() + remaining_period
                return VerifiedReceipt(receipt.removeprefix(prefix), status, period_end)
        return None
