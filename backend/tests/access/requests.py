"""Builds an operation's valid request from the OpenAPI document and sends it."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from string import Template
from uuid import uuid4

from tests.access.operations import OPERATIONS
from waijai.clock import get_bangkok_date, get_current_time

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class Request:
    """`method` and `path` are None for a socket event."""

    name: str
    method: str | None
    path: str | None
    body: object
    query: dict = field(default_factory=dict)


@dataclass(frozen=True)
class Reply:
    status: int
    error_code: str | None
    text: str


def list_http_operations(document):
    return {
        operation["operationId"]: operation | {"method": method.upper(), "path": path}
        for path, path_item in document["paths"].items()
        for method, operation in path_item.items()
    }


def list_socket_events(document):
    return document["components"]["schemas"]["ClientEventPayloads"]["properties"]


HTTP_OPERATIONS = list_http_operations(DOCUMENT)
SOCKET_EVENTS = list_socket_events(DOCUMENT)
SERVER_EVENT_NAMES = list(DOCUMENT["components"]["schemas"]["ServerEvents"]["properties"])


def build_request(name, values):
    """`values` fills the path parameters and the `$name` placeholders of the body."""
    body = OPERATIONS[name].body
    if callable(body):
        body = body()
    elif body is not None:
        fresh_values = {"new_id": uuid4(), "today": get_bangkok_date(), "now": get_current_time()}
        body = json.loads(Template(json.dumps(body)).substitute(values | fresh_values))
    if name in SOCKET_EVENTS:
        return Request(name, None, None, body)
    operation = HTTP_OPERATIONS[name]
    return Request(name, operation["method"], operation["path"].format_map(values), body)


def send_request(client, request):
    """`client` is a socket client for a socket event, and otherwise an HTTP client."""
    if request.method is None:
        acknowledgement = client.emit(request.name, request.body)
        return _build_reply(acknowledgement["status"], acknowledgement["body"])
    is_raw = request.body is None or isinstance(request.body, bytes)
    response = client.open(
        request.path,
        method=request.method,
        query_string=request.query,
        data=request.body if is_raw else json.dumps(request.body),
        content_type="application/json",
        buffered=True,
    )
    return _build_reply(response.status_code, response.get_json(silent=True))


def _build_reply(status, body):
    return Reply(status, body["error"]["code"] if status >= 400 else None, json.dumps(body))
