"""Boundary and malformed values for each field, chosen by the field's type in the OpenAPI file."""

import json
from base64 import urlsafe_b64encode
from dataclasses import replace
from uuid import UUID

from hypothesis import strategies as st

from tests.access.requests import DOCUMENT, HTTP_OPERATIONS, SOCKET_EVENTS

NIL_ID = str(UUID(int=0))
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-10T09:00:00"]
EXTREME_CURSOR_KEYS = [
    *([moment, NIL_ID] for moment in EXTREME_TIMES),
    ["0001-01-01", NIL_ID],
    [2**63],
    [2**63, NIL_ID],
    [2**63, 2**63, NIL_ID],
    [2**63, EXTREME_TIMES[0], NIL_ID],
    [True, EXTREME_TIMES[1], NIL_ID],
]
CURSORS = ["\x00", "ก", *(urlsafe_b64encode(json.dumps(k).encode()) for k in EXTREME_CURSOR_KEYS)]
BOUNDARY_VALUES = {
    "integer": [0, -1, 2**31, 2**63],
    "string": ["", "a\x00b", "a\ud800b", " \u200b", "%_\\", "😀" * 2001],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": EXTREME_TIMES,
    "time": ["23:59:59.999999", "12:00+07:00"],
    "array": [[], [None], ["\x00"]],
}

TEXTS = st.text(st.characters(exclude_categories=()), max_size=20)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXTS, values, max_size=3),
    max_leaves=5,
)


def list_fields(name):
    """Return the schema of each input field, keyed by ("body" or "query", field name)."""
    operation = HTTP_OPERATIONS.get(name, {})
    json_content = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    body_schema = _resolve_reference(SOCKET_EVENTS.get(name) or json_content.get("schema", {}))
    fields = {("body", key): schema for key, schema in body_schema.get("properties", {}).items()}
    return fields | {
        ("query", parameter["name"]): parameter["schema"]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    }


def list_boundary_values(field_name, schema, record_ids):
    """An id field gets the ids of real records of every kind, since most are of the wrong one."""
    if field_name == "cursor":
        return CURSORS
    values = []
    for variant in map(_resolve_reference, schema.get("anyOf", [schema])):
        kind = variant.get("format", variant.get("type"))
        if kind == "uuid":
            values += [NIL_ID, *map(str, record_ids)]
        elif kind == "null":
            values.append(None)
        elif "enum" in variant:
            values += [*variant["enum"][:8], "\x00"]
        else:
            values += BOUNDARY_VALUES.get(kind, BOUNDARY_VALUES["string"])
            values += [variant[limit] for limit in ("minimum", "maximum") if limit in variant]
    return values


def replace_field(request, field, value):
    location, field_name = field
    if location == "body":
        return replace(request, body=request.body | {field_name: value})
    encoded = value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")
    return replace(request, query=request.query | {field_name: encoded})


def _resolve_reference(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema
