from datetime import time

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column


class WorkScheduleRecord:
    """A mixin for an offer and for accepted terms. All three are null in release 1.0.0's rows."""

    # ISO weekdays, in ascending order.
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    start_time: Mapped[time | None]
    extra_hour_rate_thb: Mapped[int | None]
