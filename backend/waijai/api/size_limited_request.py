"""The request class, which reports an oversized chunked body as 413."""

from typing import Any

from flask import Request


class SizeLimitedRequest(Request):
    def on_json_loading_failed(self, error: ValueError | None) -> Any:
        # Werkzeug truncates a body of unknown length at max_content_length, and raises
        # RequestEntityTooLarge only on the next read.
        if self.content_length is None:
            self.stream.read(1)
        return super().on_json_loading_failed(error)
