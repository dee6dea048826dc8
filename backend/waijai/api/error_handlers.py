"""Converts every exception to the one error body, for HTTP and for socket acknowledgements."""

import errno
import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.errors import ApiError
from waijai.metrics import POOL_TIMEOUTS
from waijai.transactions import discard_transaction

logger = logging.getLogger(__name__)

ErrorReply = tuple[dict[str, Any], int]

HTTP_ERROR_CODES = {404: "not_found", 413: "payload_too_large", 429: "too_many_requests"}
DISK_FULL_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT)


def build_error_reply(error: Exception) -> ErrorReply:
    discard_transaction()
    if isinstance(error, ApiError):
        return _build_reply(error.status, error.code, error.message, error.details)
    if isinstance(error, HTTPError):
        # APIFlask raises it for invalid input, with the field errors grouped by location.
        (field_errors,) = dict(error.detail).values()
        return _build_reply(422, "invalid_input", "input validation failed", field_errors)
    if isinstance(error, HTTPException) and error.code is not None:
        code = HTTP_ERROR_CODES.get(error.code, "bad_request")
        return _build_reply(error.code, code, error.name, {})
    if isinstance(error, RecursionError):
        # The JSON parser raises it for a body that is nested thousands of levels deep.
        return _build_reply(400, "bad_request", "the body is nested too deeply", {})

    logger.error("unhandled exception", exc_info=error)
    if isinstance(error, PoolTimeoutError):
        POOL_TIMEOUTS.inc()
    if isinstance(error, OperationalError | PoolTimeoutError):
        return _build_reply(503, "service_unavailable", "the database is unavailable", {})
    if isinstance(error, AdapterUnavailableError):
        return _build_reply(503, "service_unavailable", "an outside service is unavailable", {})
    if isinstance(error, OSError) and error.errno in DISK_FULL_ERROR_NUMBERS:
        return _build_reply(503, "service_unavailable", "the disk is full", {})
    return _build_reply(500, "internal_error", "unexpected server error", {})


def register_error_handlers(app: APIFlask) -> None:
    for error_class in (HTTPError, HTTPException, Exception):
        app.register_error_handler(error_class, build_error_reply)


def _build_reply(status: int, code: str, message: str, details: dict[str, Any]) -> ErrorReply:
    return {"error": {"code": code, "message": message, "details": details}}, status
