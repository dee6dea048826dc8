from waijai.schemas.base import Schema
from waijai.schemas.feed import FeedFilters
from waijai.schemas.job_posts import JobBoardFilters


class MatchAlertResponse(Schema):
    """Both fields are null while the alert is off, and the other role's field always is."""

    helper_filters: FeedFilters | None
    job_filters: JobBoardFilters | None
