from datetime import timedelta

from waijai.api.background_jobs import background_job
from waijai.services.account_deletion import repeat_recent_erasures


@background_job(interval=timedelta(minutes=10))
def erase_deleted_accounts() -> None:
    repeat_recent_erasures()
