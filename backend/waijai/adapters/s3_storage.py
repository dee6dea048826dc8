"""`MediaStorage` in a private bucket of an S3-compatible store."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.settings import S3Settings

CHUNK_BYTES = 64 * 1024


class S3MediaStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=5,
                read_timeout=30,
                s3={"addressing_style": "path"},
                # Several S3-compatible stores refuse the CRC32 checksums that are sent by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def save_file(self, key: str, source_path: Path) -> None:
        # A single request stores all or nothing. An interrupted multipart upload leaves its parts.
        try:
            with source_path.open("rb") as source_file:
                self._client.put_object(Bucket=self._bucket, Key=key, Body=source_file)
        except (BotoCoreError, ClientError) as error:
            raise AdapterUnavailableError(f"saving {key=} failed") from error

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        with NamedTemporaryFile() as local_file:
            local_file.writelines(self._get_object(key)["Body"].iter_chunks(CHUNK_BYTES))
            local_file.flush()
            yield Path(local_file.name)

    def build_response(self, key: str, mimetype: str) -> Response:
        range_options = {"Range": request.range.to_header()} if request.range else {}
        stored_object = self._get_object(key, **range_options)
        response = Response(stored_object["Body"].iter_chunks(CHUNK_BYTES), mimetype=mimetype)
        response.call_on_close(stored_object["Body"].close)
        response.content_length = stored_object["ContentLength"]
        response.accept_ranges = "bytes"
        if "ContentRange" in stored_object:
            response.status_code = 206
            response.headers["Content-Range"] = stored_object["ContentRange"]
        return response

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def _get_object(self, key: str, **options: Any) -> Any:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key, **options)
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error
        except ClientError as error:
            if error.response["Error"]["Code"] == "InvalidRange":
                raise RequestedRangeNotSatisfiable from error
            raise
