from datetime import date
from uuid import UUID

from sqlalchemy import Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base


class HolidayChoice(Base):
    """The paid holidays of one hire in one year. A year without a row has the default ones."""

    __tablename__ = "holiday_choices"

    hire_id: Mapped[UUID] = mapped_column(ForeignKey("hires.id"), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
