from datetime import timedelta
from uuid import UUID

from waijai.api.background_jobs import background_job
from waijai.services.helper_media import erase_due_files
from waijai.services.video_conversion import convert_uploaded_video, enqueue_unclaimed_conversions


@background_job()
def convert_video(video_id: str) -> None:
    convert_uploaded_video(UUID(video_id))


@background_job(interval=timedelta(minutes=1))
def enqueue_pending_conversions() -> None:
    enqueue_unclaimed_conversions()


@background_job(interval=timedelta(minutes=10))
def erase_expired_media() -> None:
    erase_due_files()
