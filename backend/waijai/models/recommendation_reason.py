from sqlalchemy.orm import Mapped, mapped_column

from waijai.extensions import Base


class RecommendationReason(Base):
    """A cached one-line reason. The key covers its inputs, so a profile edit needs no eviction."""

    __tablename__ = "recommendation_reasons"

    # `input_hash` is the SHA-256 of the language and the facts, none of which identifies a user.
    input_hash: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
