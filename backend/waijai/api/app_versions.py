"""Refuses an app that is older than `Settings.min_app_version`."""

import re

from flask import request

from waijai.context import get_settings
from waijai.errors import UpgradeRequiredError

VERSION_HEADER = "X-App-Version"
VERSION_PATTERN = re.compile(r"([0-9]{1,9})\.([0-9]{1,9})\.([0-9]{1,9})")
# Release 1.0.0 sends no version. These are the HTTP stacks of React Native on Android and iOS.
PHONE_USER_AGENT_PATTERN = re.compile(r"^okhttp/| CFNetwork/")
UNVERSIONED_RELEASE = "1.0.0"


def check_http_app_version() -> None:
    # Video players, image loaders and uploads use the same HTTP stacks, but do not ask for JSON.
    if VERSION_HEADER in request.headers or "application/json" in request.headers.get("Accept", ""):
        require_supported_app(request.headers.get(VERSION_HEADER))


def require_supported_app(version: str | None) -> None:
    """Raise for an outdated or malformed `version`. A client that is not the app may omit it."""
    if version is None:
        if not PHONE_USER_AGENT_PATTERN.search(request.user_agent.string):
            return
        version = UNVERSIONED_RELEASE
    min_version = get_settings().min_app_version
    if _parse_version(version) < _parse_version(min_version):
        raise UpgradeRequiredError(
            "update_required",
            f"the app's version is below MIN_APP_VERSION={min_version}",
            {"minVersion": min_version},
        )


def _parse_version(version: str) -> tuple[int, ...]:
    match = VERSION_PATTERN.fullmatch(version)
    return tuple(map(int, match.groups())) if match else ()
