"""The app factory."""

import logging
from pathlib import Path

from apiflask import APIFlask
from flask_migrate import Migrate
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from waijai import sockets  # noqa: F401
from waijai.adapters.interfaces import Adapters
from waijai.api.app_versions import check_http_app_version
from waijai.api.error_handlers import register_error_handlers
from waijai.api.openapi import complete_document
from waijai.api.request_logging import register_request_logging
from waijai.api.size_limited_request import SizeLimitedRequest
from waijai.database import (
    ENGINE_OPTIONS,
    close_session,
    register_connection_events,
    register_pool_metrics,
)
from waijai.extensions import db, limiter, socketio
from waijai.redis_guard import REDIS_TIMEOUT_OPTIONS
from waijai.routes import BLUEPRINTS
from waijai.settings import Settings

MAX_JSON_BODY_BYTES = 64 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = APIFlask("waijai", title="Waijai API", version="1.1.0", enable_openapi=False)
    app.request_class = SizeLimitedRequest
    app.extensions.update(settings=settings, adapters=adapters)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_TIMEOUT_OPTIONS),
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(complete_document)
    register_error_handlers(app)
    register_request_logging(app)
    app.before_request(check_http_app_version)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    db.init_app(app)
    # Teardown functions run in reverse order, so this precedes the one that `init_app` added.
    app.teardown_appcontext(close_session)
    with app.app_context():
        register_connection_events(db.engine)
        register_pool_metrics(db.engine)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    socketio.init_app(
        app,
        async_mode="gevent",
        async_handlers=False,
        transports=["websocket"],
        client_manager=adapters.socket_manager,
        cors_allowed_origins=[settings.public_url, *settings.extra_socket_origins],
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
        # The default loggers add plain-text handlers, which print exception messages.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
