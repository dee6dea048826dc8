"""Registers socket handlers with the same authentication, validation and errors as HTTP."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints

from flask import g, session
from pydantic import ValidationError

from waijai.api.error_handlers import build_error_reply
from waijai.api.request_logging import log_request, start_request
from waijai.enums import Role
from waijai.errors import InvalidInputError
from waijai.extensions import socketio
from waijai.schemas.base import Schema
from waijai.services.accounts.sessions import authenticate_token

Handler = TypeVar("Handler", bound=Callable[..., Schema | None])


@dataclass(frozen=True)
class ClientEvent:
    payload_schema: type[Schema]
    # `reply_schema` is a `Schema` subclass, or NoneType for an acknowledgement without a body.
    reply_schema: type


CLIENT_EVENTS: dict[str, ClientEvent] = {}


def socket_event(event_name: str, *roles: Role) -> Callable[[Handler], Handler]:
    """Register `handler(user, payload)`. Its acknowledgement is `{"status", "body"}`."""

    def decorate(handler: Handler) -> Handler:
        type_hints = get_type_hints(handler)
        client_event = ClientEvent(type_hints["payload"], type_hints["return"])
        CLIENT_EVENTS[event_name] = client_event

        def handle_event(raw_payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            start_request()
            try:
                g.auth_session = authenticate_token(session["token"], roles)
                payload = _parse_payload(client_event.payload_schema, raw_payload)
                reply = handler(g.auth_session.user, payload)
                body, status = (reply.model_dump(mode="json") if reply else None), 200
            except Exception as error:
                body, status = build_error_reply(error)
            log_request("SOCKET", event_name, status)
            return {"status": status, "body": body}

        socketio.on_event(event_name, handle_event)
        return handler

    return decorate


def _parse_payload(schema: type[Schema], raw_payload: object) -> Schema:
    try:
        return schema.model_validate(raw_payload, from_attributes=False)
    except ValidationError as error:
        details = {".".join(map(str, item["loc"])): [item["msg"]] for item in error.errors()}
        raise InvalidInputError("invalid_input", "input validation failed", details) from error
