"""No input makes an operation or a socket event fail with a server error."""

from dataclasses import replace
from functools import partial
from io import RawIOBase

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.access.bad_input import JSON_VALUES, list_boundary_values, list_fields, replace_field
from tests.access.operations import OPERATIONS
from tests.access.requests import HTTP_OPERATIONS, build_request, send_request
from tests.support.database import restore_snapshot, take_snapshot
from waijai.extensions import limiter

NAMES_WITH_FIELDS = [name for name in OPERATIONS if list_fields(name)]
HTTP_NAMES_WITH_BODY = [
    name for name, operation in OPERATIONS.items() if operation.body and name in HTTP_OPERATIONS
]
PAGED_NAMES = [name for name in OPERATIONS if ("query", "limit") in list_fields(name)]
MALFORMED_BODIES = [None, b'{"text": "', b"\xff\xfe", b"[" * 30_000, b"9" * 5000, [], "text", {}]
SEEDED_SETTINGS = settings(
    max_examples=12,
    derandomize=True,
    deadline=None,
    # The `sender` fixture restores its own state between examples.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    phases=[Phase.generate],
)


class Sender:
    """Sends variants of an operation's valid request, each to records that it has not changed."""

    def __init__(self, name, scenario, client):
        self._name = name
        self.scenario = scenario
        self.client = client
        self._snapshot = take_snapshot()

    def assert_no_server_error(self, modify_request):
        request = modify_request(build_request(self._name, self.scenario.values))
        limiter.reset()
        reply = send_request(self.client, request)
        assert reply.status < 500, ascii(request)[:500]
        if reply.status < 300 and request.method != "GET":
            restore_snapshot(self._snapshot)


class EndlessStream(RawIOBase):
    read_byte_count = 0

    def readinto(self, buffer):
        buffer[:] = b" " * len(buffer)
        self.read_byte_count += len(buffer)
        return len(buffer)


@pytest.fixture
def sender(name, scenario, create_client):
    return Sender(name, scenario, create_client())


def send_stream(sender, name, stream, environ):
    request = build_request(name, sender.scenario.values)
    return sender.client.open(
        request.path,
        method=request.method,
        content_type="application/json",
        environ_overrides={"wsgi.input": stream, **environ},
    )


@pytest.mark.parametrize("name", ["accept_offer", "call.accept", "delete_me", "sign_in_with_code"])
def test_sender_undoes_a_successful_request(name, sender):
    sender.assert_no_server_error(lambda request: request)

    reply = send_request(sender.client, build_request(name, sender.scenario.values))

    assert reply.status < 300


@pytest.mark.parametrize("name", NAMES_WITH_FIELDS)
def test_boundary_value_in_any_field_causes_no_server_error(name, sender):
    record_ids = [value for key, value in sender.scenario.values.items() if key.endswith("_id")]

    for field, schema in list_fields(name).items():
        for value in list_boundary_values(field[1], schema, record_ids):
            sender.assert_no_server_error(partial(replace_field, field=field, value=value))


@pytest.mark.parametrize("name", NAMES_WITH_FIELDS)
@SEEDED_SETTINGS
@given(data=st.data())
def test_generated_value_in_any_field_causes_no_server_error(name, sender, data):
    field = data.draw(st.sampled_from(sorted(list_fields(name))))
    value = data.draw(JSON_VALUES)

    sender.assert_no_server_error(partial(replace_field, field=field, value=value))


@pytest.mark.parametrize("name", OPERATIONS)
def test_malformed_body_causes_no_server_error(name, sender):
    for body in MALFORMED_BODIES:
        sender.assert_no_server_error(partial(replace, body=body))


@pytest.mark.parametrize("name", HTTP_NAMES_WITH_BODY)
def test_oversized_body_returns_413_without_being_read(name, sender):
    stream = EndlessStream()

    response = send_stream(sender, name, stream, {"CONTENT_LENGTH": str(51 * 1024 * 1024)})

    assert response.status_code == 413
    assert stream.read_byte_count == 0


@pytest.mark.parametrize(
    ("name", "limit_bytes"), [("send_message", 64 * 1024), ("upload_document", 15 * 1024 * 1024)]
)
def test_chunked_body_returns_413_at_its_limit(name, sender, limit_bytes):
    stream = EndlessStream()

    response = send_stream(
        sender, name, stream, {"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True}
    )

    assert response.status_code == 413
    assert stream.read_byte_count <= limit_bytes + 1


@pytest.mark.parametrize("name", PAGED_NAMES)
def test_page_size_over_100_returns_422(name, sender):
    request = replace_field(build_request(name, sender.scenario.values), ("query", "limit"), 101)

    reply = send_request(sender.client, request)

    assert reply.status == 422
    assert '"limit"' in reply.text
