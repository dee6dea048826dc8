"""The server with fakes handed in, the /dev routes, and CORS for the browser preview."""

from apiflask import APIFlask
from flask_cors import CORS

from dev.fakes.google import FakeGoogleTokenVerifier
from dev.fakes.mailer import FakeMailer
from dev.fakes.push import FakePushGateway
from dev.fakes.receipts import FakeReceiptVerifier
from dev.fakes.translator import FakeTranslator
from dev.routes import BLUEPRINTS
from waijai.adapters.celery_queue import CeleryJobQueue
from waijai.adapters.disk_storage import DiskMediaStorage
from waijai.adapters.interfaces import Adapters
from waijai.adapters.redis_messaging import RedisSocketManager
from waijai.adapters.redis_presence import RedisPresenceRegistry
from waijai.app import create_app
from waijai.jobs import QUEUES_BY_JOB_NAME
from waijai.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=FakeMailer(),
        google_token_verifier=FakeGoogleTokenVerifier(),
        media_storage=DiskMediaStorage(settings.media_directory),
        translator=FakeTranslator(),
        receipt_verifier=FakeReceiptVerifier(),
        push_gateway=FakePushGateway(),
        presence=RedisPresenceRegistry(settings.redis_url),
        job_queue=CeleryJobQueue(settings.redis_url, QUEUES_BY_JOB_NAME),
        socket_manager=RedisSocketManager(settings.redis_url),
    )


def create_dev_app(settings: Settings) -> APIFlask:
    app = create_app(settings, create_dev_adapters(settings))
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix="/dev")
    CORS(app, origins=settings.extra_socket_origins, max_age=3600)
    return app
