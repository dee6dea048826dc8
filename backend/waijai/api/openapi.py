"""Completes APIFlask's OpenAPI document with authentication, errors and socket events."""

import json
import re
from collections.abc import Callable
from typing import Any

from flask import current_app
from pydantic import BaseModel, create_model

from waijai.api.socket_events import CLIENT_EVENTS
from waijai.schemas.base import ErrorResponse, ServerEvent

Document = dict[str, Any]

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def complete_document(generated_document: Any) -> Document:
    document = _flatten_schema_names(generated_document)
    components = document["components"]
    components["securitySchemes"] = {"bearer": {"type": "http", "scheme": "bearer"}}
    models: list[type[BaseModel]] = [ErrorResponse, *_build_event_models()]
    for model in models:
        schema = model.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
        components["schemas"] |= schema.pop("$defs", {}) | {model.__name__: schema}

    for rule in current_app.url_map.iter_rules():
        path_item = document["paths"].get(convert_rule_to_path(rule.rule), {})
        for method, operation in path_item.items():
            if method.upper() in (rule.methods or ()):
                _complete_operation(operation, current_app.view_functions[rule.endpoint])
    return document


def convert_rule_to_path(rule: str) -> str:
    """Convert Flask's "/hires/<uuid:hire_id>" to OpenAPI's "/hires/{hire_id}"."""
    return re.sub(r"<(?:[^<>]+:)?(\w+)>", r"{\1}", rule)


def _complete_operation(operation: Document, view: Callable[..., Any]) -> None:
    operation["operationId"] = view.__name__
    operation["responses"]["default"] = ERROR_RESPONSE
    if roles := getattr(view, "required_roles", None):
        operation["security"] = [{"bearer": list(roles)}]


def _flatten_schema_names(document: Document) -> Document:
    """APIFlask repeats a nested model as "Parent.Child" for each parent: keep one "Child"."""
    text = re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document))
    flattened: Document = json.loads(text)
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {name.split(".")[-1]: schemas[name] for name in schemas}
    return flattened


def _build_event_models() -> list[type[BaseModel]]:
    """Build one model per direction, with a property for each event name."""
    fields_by_model: dict[str, dict[str, Any]] = {
        "ServerEvents": {event.event_name: event for event in ServerEvent.__subclasses__()},
        "ClientEventPayloads": {name: e.payload_schema for name, e in CLIENT_EVENTS.items()},
        "ClientEventReplies": {name: e.reply_schema for name, e in CLIENT_EVENTS.items()},
    }
    return [
        create_model(name, **dict(sorted(fields.items())))
        for name, fields in fields_by_model.items()
    ]
