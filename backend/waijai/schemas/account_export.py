from datetime import datetime
from typing import Any

from waijai.schemas.base import Schema
from waijai.schemas.helper_profiles import OwnHelperProfile
from waijai.schemas.me import Me


class AccountExport(Schema):
    exported_at: datetime
    account: Me
    helper_profile: OwnHelperProfile | None
    # The user's rows, by camelCase table name.
    records: dict[str, list[dict[str, Any]]]
