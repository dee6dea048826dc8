"""HTTP and socket clients that validate everything they receive against the OpenAPI document."""

from flask.testing import FlaskClient
from jsonschema import Draft202012Validator
from werkzeug.exceptions import HTTPException

from waijai.api.openapi import convert_rule_to_path
from waijai.extensions import socketio


def validate_against_schema(document, schema, value):
    Draft202012Validator({**schema, "components": document["components"]}).validate(value)


def get_error(response):
    return response.status_code, response.json["error"]["code"]


class ApiClient(FlaskClient):
    def open(self, *arguments, **options):
        response = super().open(*arguments, **options)
        if response.is_json and response.data:
            self._validate_response(response)
        return response

    def _validate_response(self, response):
        request = response.request
        try:
            rule, _ = self.application.url_map.bind("").match(
                request.path, request.method, return_rule=True
            )
        except HTTPException:
            return
        document = self.application.extensions["openapi_document"]
        path = convert_rule_to_path(rule.rule)
        if path not in document["paths"]:
            return
        responses = document["paths"][path][request.method.lower()]["responses"]
        declared = responses[
            "default" if response.status_code >= 400 else str(response.status_code)
        ]
        validate_against_schema(
            document, declared["content"]["application/json"]["schema"], response.json
        )


class SocketClient:
    def __init__(self, app, token):
        self._document = app.extensions["openapi_document"]
        self._client = socketio.test_client(app, headers={"Authorization": f"Bearer {token}"})
        self._events = []

    def is_connected(self):
        return self._client.is_connected()

    def disconnect(self):
        if self.is_connected():
            self._client.disconnect()

    def emit(self, event_name, payload):
        """Return the acknowledgement: {"status", "body"}."""
        acknowledgement = self._client.emit(event_name, payload, callback=True)
        if acknowledgement["status"] == 200:
            self._validate("ClientEventReplies", event_name, acknowledgement["body"])
        return acknowledgement

    def get_events(self, event_name):
        """Return the payloads of all `event_name` events received so far."""
        if self.is_connected():
            self._events += self._client.get_received()
        payloads = [event["args"][0] for event in self._events if event["name"] == event_name]
        for payload in payloads:
            self._validate("ServerEvents", event_name, payload)
        return payloads

    def _validate(self, model_name, event_name, value):
        schema = self._document["components"]["schemas"][model_name]["properties"][event_name]
        validate_against_schema(self._document, schema, value)
