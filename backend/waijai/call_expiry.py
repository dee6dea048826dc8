"""Ends expired calls from each server process, so that a busy job queue cannot delay them."""

from flask import Flask

from waijai.api.periodic_checks import start_periodic_check
from waijai.services.calls.calls import end_expired_calls

CALL_EXPIRY_INTERVAL_SECONDS = 1


def start_call_expiry(app: Flask) -> None:
    start_periodic_check(app, end_expired_calls, CALL_EXPIRY_INTERVAL_SECONDS)
