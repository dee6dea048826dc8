from datetime import timedelta

from waijai.api.background_jobs import background_job
from waijai.services.subscriptions import end_expired_grants, reverify_due_purchases


@background_job(interval=timedelta(hours=1))
def refresh_subscriptions() -> None:
    end_expired_grants()
    reverify_due_purchases()
