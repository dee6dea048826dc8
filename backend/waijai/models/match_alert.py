from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base
from waijai.models.columns import UserId


class MatchAlert(Base):
    """A family's request to hear of new helpers, or a helper's of new job posts."""

    __tablename__ = "match_alerts"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # `filters` is null while the alert is off. The row stays, so that `notified_at` still applies.
    filters: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The newest matches at the time of the request or of the last notification.
    known_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    notified_at: Mapped[datetime | None]
