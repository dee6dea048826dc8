import json
import logging

import pytest

from tests.factories.users import FamilyFactory
from waijai.api.request_logging import LogFormatter


@pytest.fixture
def get_log_lines(caplog):
    caplog.set_level(logging.INFO, logger="waijai.requests")
    caplog.handler.setFormatter(LogFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_socket_event_is_logged_with_its_name_and_status(connect_socket, get_log_lines):
    connect_socket(FamilyFactory()).emit("read", {})

    outcomes = [(line["endpoint"], line["status"]) for line in get_log_lines()]
    assert outcomes == [("connect", 200), ("read", 422)]


def test_each_socket_event_has_its_own_request_id(connect_socket, get_log_lines):
    socket = connect_socket(FamilyFactory())

    socket.emit("read", {})
    socket.emit("read", {})

    assert len({line["request_id"] for line in get_log_lines()}) == 3
