"""Listed helpers against open posts, by district."""

from collections import Counter
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.models.user import User
from waijai.schemas.overview import DistrictBalance


def compute_district_balances() -> list[DistrictBalance]:
    """List the districts with a helper or a post, starting with the largest shortage of helpers."""
    helper_counts = _count_by_district(
        HelperProfile.district,
        HelperProfile.user_id == User.id,
        HelperProfile.verify_status == "approved",
        ~HelperProfile.is_paused,
    )
    post_counts = _count_by_district(
        JobPost.district, JobPost.family_id == User.id, JobPost.status == "open"
    )
    balances = [
        DistrictBalance(
            district=district,
            helper_count=helper_counts[district],
            open_post_count=post_counts[district],
        )
        for district in helper_counts | post_counts
    ]
    return sorted(
        balances,
        key=lambda item: (
            item.helper_count - item.open_post_count,
            -item.open_post_count,
            item.district,
        ),
    )


def _count_by_district(
    district: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> Counter[str]:
    """`conditions` join the row's `User`, who must be active."""
    statement = select(district, func.count()).where(*conditions, User.status == "active")
    return Counter(dict(db.session.execute(statement.group_by(district)).all()))
