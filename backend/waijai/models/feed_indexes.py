"""The indexes of helper_profiles that the feed and the recommendations scan."""

from sqlalchemy import Index

from waijai.models.helper_profile import HelperProfile

_RANKING_ORDER = (HelperProfile.experience_years.desc(), HelperProfile.user_id)

Index("ix_helper_profiles_feed_order", HelperProfile.reviewed_at, HelperProfile.user_id)
# The trailing salary_thb lets a scan in ranking order skip rows without reading the table.
Index("ix_helper_profiles_ranking", *_RANKING_ORDER, HelperProfile.salary_thb)
Index(
    "ix_helper_profiles_district_ranking",
    HelperProfile.district,
    *_RANKING_ORDER,
    HelperProfile.salary_thb,
)
# For conditions that few helpers meet, where a scan in order would read every row.
Index("ix_helper_profiles_salary_thb", HelperProfile.salary_thb)
# Profiles are read far more often than written, and every read scans a GIN index's pending list.
for _column in (HelperProfile.languages, HelperProfile.skills):
    Index(
        f"ix_helper_profiles_{_column.key}",
        _column,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
