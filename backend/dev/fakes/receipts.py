from datetime import timedelta

from waijai.adapters.interfaces import VerifiedReceipt
from waijai.clock import get_current_time
from waijai.enums import SubscriptionStatus

STATUSES: tuple[SubscriptionStatus, ...] = ("none", "active", "past_due", "cancelled")


class FakeReceiptVerifier:
    """Accepts "test-receipt:<status>:<external id>"."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        for status in STATUSES:
            prefix = f"test-receipt:{status}:"
            if receipt.startswith(prefix):
                period_end = get_current_time() + timedelta(days=30)
                return VerifiedReceipt(receipt.removeprefix(prefix), status, period_end)
        return None
