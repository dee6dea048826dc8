from datetime import timedelta

from waijai.api.background_jobs import background_job
from waijai.services.calls import end_expired_calls


@background_job(interval=timedelta(seconds=5))
def expire_calls() -> None:
    """End the calls in which no app is left to send the heartbeat that would end them."""
    end_expired_calls()
