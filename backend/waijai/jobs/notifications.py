from datetime import timedelta

from waijai.api.background_jobs import background_job
from waijai.services.notification_inbox import delete_notifications_past_retention


@background_job(interval=timedelta(days=1))
def delete_old_notifications() -> None:
    delete_notifications_past_retention()
