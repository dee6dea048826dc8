"""JSON logs with request ids. No line holds a body, a query string or an exception's message."""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request
from pythonjsonlogger.json import JsonFormatter

from waijai.metrics import REQUEST_DURATION

logger = logging.getLogger("waijai.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")
QUERY_STRING_PATTERN = re.compile(r"\?\S+")


class LogFormatter(JsonFormatter):
    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        # gunicorn logs the URI of a request whose response failed.
        log_data["message"] = QUERY_STRING_PATTERN.sub("", log_data["message"])
        if has_app_context() and "request_id" in g:
            log_data["request_id"] = g.request_id

    def formatException(self, ei: Any) -> str:  # noqa: N802
        """Omit the message, in which drivers quote the offending value, such as an email."""
        error_type, _error, error_traceback = ei
        return "".join([*traceback.format_tb(error_traceback), error_type.__name__])


def configure_json_logging(**_signal_arguments: object) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter(["levelname", "name", "message"], timestamp=True))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("waijai").setLevel(logging.INFO)
    for gunicorn_handler in logging.getLogger("gunicorn.error").handlers:
        gunicorn_handler.setFormatter(handler.formatter)


def start_request(request_id: str | None = None) -> None:
    """Start timing an HTTP request or a socket event, whose log lines will carry `request_id`."""
    g.request_id = request_id or uuid4().hex
    g.start_time = time.perf_counter()


def log_request(method: str, endpoint: str | None, status: int) -> None:
    duration_seconds = time.perf_counter() - g.start_time
    REQUEST_DURATION.labels(endpoint or "unmatched", status).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    details = {"method": method, "endpoint": endpoint, "status": status, "duration_ms": duration_ms}
    logger.info("request", extra=details)


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def start_http_request() -> None:
        proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
        start_request(proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else None)

    @app.after_request
    def log_http_request(response: Response) -> Response:
        response.headers[REQUEST_ID_HEADER] = g.request_id
        log_request(request.method, request.endpoint, response.status_code)
        return response
