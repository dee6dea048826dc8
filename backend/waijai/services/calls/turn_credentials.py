"""Time-limited credentials for coturn's `use-auth-secret` mechanism."""

import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from waijai.clock import get_current_time
from waijai.context import get_settings
from waijai.schemas.calls import IceServer

# An ICE restart authenticates again, so the lifetime covers a long call.
CREDENTIAL_LIFETIME = timedelta(hours=2)


def build_ice_servers(user_id: UUID) -> list[IceServer]:
    """Return our TURN server with credentials for `user_id`, or no server if none is set."""
    settings = get_settings()
    if not settings.turn_urls or settings.turn_secret is None:
        return []
    expiry_timestamp = int((get_current_time() + CREDENTIAL_LIFETIME).timestamp())
    username = f"{expiry_timestamp}:{user_id}"
    secret = settings.turn_secret.get_secret_value()
    credential = b64encode(hmac.digest(secret.encode(), username.encode(), "sha1")).decode()
    return [IceServer(urls=settings.turn_urls, username=username, credential=credential)]
