import hmac
from typing import Literal

from waijai.context import get_settings


def compute_keyed_hash(
    kind: Literal["email", "ip_address", "media", "unsubscribe"], value: str
) -> str:
    """Return an HMAC of `value`, which can be compared but not computed without `secret_key`."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"{kind}:{value}".encode(), "sha256").hex()
