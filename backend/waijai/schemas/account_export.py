from datetime import datetime
from typing import Literal

from waijai.schemas.base import Schema


class ExportResponse(Schema):
    status: Literal["pending", "ready", "failed"]
    requested_at: datetime
    # `size_bytes` is null until the archive is ready.
    size_bytes: int | None
    expires_at: datetime


class CurrentExport(Schema):
    # `export` is null if the user requested none, or it expired.
    export: ExportResponse | None
