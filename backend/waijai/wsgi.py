"""The production entry point, for gunicorn and the flask command."""

import gc
import sys

from pydantic import ValidationError

from waijai.adapters.celery_queue import CeleryJobQueue
from waijai.adapters.chat_completions import ChatCompletionsTranslator
from waijai.adapters.disk_storage import DiskMediaStorage
from waijai.adapters.failure_counting import add_failure_counting
from waijai.adapters.google_tokens import GoogleAuthTokenVerifier
from waijai.adapters.interfaces import Adapters
from waijai.adapters.no_vendor_receipts import NoVendorReceiptVerifier
from waijai.adapters.redis_messaging import RedisSocketManager
from waijai.adapters.redis_presence import RedisPresenceRegistry
from waijai.adapters.s3_storage import S3MediaStorage
from waijai.adapters.smtp_mailer import SmtpMailer
from waijai.adapters.socket_push import SocketPushGateway
from waijai.api.request_logging import configure_json_logging
from waijai.app import create_app
from waijai.cli import create_admin, remask_references
from waijai.jobs import QUEUES_BY_JOB_NAME
from waijai.settings import Settings


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"{'__'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
        ]
        sys.exit("\n".join(["The server cannot start with these settings:", *lines]))


def create_production_adapters(settings: Settings) -> Adapters:
    s3, media_directory = settings.s3, settings.media_directory
    return Adapters(
        mailer=SmtpMailer(settings),
        google_token_verifier=GoogleAuthTokenVerifier(settings.google_client_ids),
        media_storage=S3MediaStorage(s3) if s3 else DiskMediaStorage(media_directory),
        translator=ChatCompletionsTranslator(settings),
        receipt_verifier=NoVendorReceiptVerifier(),
        push_gateway=SocketPushGateway(),
        presence=RedisPresenceRegistry(settings.redis_url),
        job_queue=CeleryJobQueue(settings.redis_url, QUEUES_BY_JOB_NAME),
        socket_manager=RedisSocketManager(settings.redis_url),
    )


configure_json_logging()
settings = load_settings()
app = create_app(settings, add_failure_counting(create_production_adapters(settings)))
app.cli.add_command(create_admin)
app.cli.add_command(remask_references)

# A full collection of the objects created at start-up would pause every request for about 70 ms.
gc.freeze()
