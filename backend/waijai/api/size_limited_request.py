"""The request class, which accepts a body of exactly `max_content_length` and refuses more."""

from typing import IO, Any, cast

from flask import Request
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.utils import cached_property
from werkzeug.wsgi import LimitedStream, get_input_stream


class SizeLimitedRequest(Request):
    @cached_property
    def stream(self) -> IO[bytes]:
        # Under gunicorn, Werkzeug's own stream raises 413 on the read that would find the end of a
        # body of exactly `max_content_length`.
        assert self.max_content_length is not None
        if self.content_length is None:
            return get_input_stream(self.environ, max_content_length=self.max_content_length + 1)
        self._require_allowed_length(self.content_length)
        return cast(IO[bytes], LimitedStream(self.environ["wsgi.input"], self.content_length))

    def get_data(self, *arguments: Any, **options: Any) -> Any:
        # A single read of a chunked body stops at the stream's limit without raising.
        data = super().get_data(*arguments, **options)
        self._require_allowed_length(len(data))
        return data

    def _require_allowed_length(self, byte_count: int) -> None:
        if self.max_content_length is not None and byte_count > self.max_content_length:
            raise RequestEntityTooLarge
