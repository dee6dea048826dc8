"""`ReceiptVerifier` without a billing vendor. Only an admin's grant gives a subscription."""

from waijai.adapters.interfaces import AdapterUnavailableError, VerifiedReceipt


class NoVendorReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        raise AdapterUnavailableError("no billing vendor is configured")
