import json
import logging
import sys

from waijai.api.request_logging import LogFormatter
from waijai.extensions import socketio
from waijai.jobs import BACKGROUND_JOBS, BackgroundJob, create_celery


def test_response_echoes_the_request_id_of_the_proxy(client):
    response = client.get("/health/live", headers={"X-Request-ID": "a" * 32})

    assert response.headers["X-Request-ID"] == "a" * 32


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health/live", headers={"X-Request-ID": "mali@example.com"})

    assert len(response.headers["X-Request-ID"]) == 32


def test_logged_exception_has_its_type_and_not_its_message():
    email = "mali@example.com"
    try:
        raise ValueError(email)
    except ValueError:
        record = logging.makeLogRecord({"exc_info": sys.exc_info()})

    line = LogFormatter().format(record)

    assert "ValueError" in line
    assert email not in line


def test_logged_uri_has_no_query_string():
    record = logging.makeLogRecord(
        {"msg": "Error handling request %s", "args": ("/admin/users?search=mali@example.com",)}
    )

    line = LogFormatter().format(record)

    assert json.loads(line)["message"] == "Error handling request /admin/users"


def test_failed_job_is_logged_without_its_exception_message(app, caplog, monkeypatch):
    email = "mali@example.com"

    def raise_error():
        raise ValueError(email)

    monkeypatch.setitem(BACKGROUND_JOBS, "raise_error", BackgroundJob(raise_error, None))
    caplog.handler.setFormatter(LogFormatter())

    create_celery(app).tasks["raise_error"].apply()

    assert "ValueError" in caplog.text
    assert email not in caplog.text


def test_socket_loggers_have_no_handler_of_their_own():
    assert socketio.server.logger.handlers == []
    assert socketio.server.eio.logger.handlers == []
