import logging
import sys

from waijai.api.request_logging import LogFormatter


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

    assert ("ValueError" in line, email in line) == (True, False)
