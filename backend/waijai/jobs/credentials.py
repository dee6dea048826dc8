from datetime import timedelta

from waijai.api.background_jobs import background_job
from waijai.services.email_codes import delete_expired_codes
from waijai.services.sessions import delete_expired_sessions


@background_job(interval=timedelta(minutes=15))
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
