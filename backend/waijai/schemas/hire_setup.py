from uuid import UUID

from waijai.schemas.base import Schema
from waijai.schemas.job_posts import JobHeadline


class FilledJobPost(JobHeadline):
    id: UUID


class HireSetup(Schema):
    """What a new hire offers its family."""

    open_job_post: FilledJobPost | None
    # What a copy would take from the pair's previous hire.
    copyable_task_count: int
    copyable_guide_entry_count: int
