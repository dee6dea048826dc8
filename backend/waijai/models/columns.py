"""Column types that several tables share."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import mapped_column

from waijai.clock import get_current_time

PrimaryId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
# `Translations` holds cached machine translations of one text column, by language code.
Translations = Annotated[dict[str, str], mapped_column(default=dict, server_default="{}")]
