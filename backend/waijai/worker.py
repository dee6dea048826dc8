"""The production entry point for the Celery worker and beat."""

from celery.signals import setup_logging

from waijai.api.request_logging import configure_json_logging
from waijai.jobs import create_celery
from waijai.wsgi import app

setup_logging.connect(configure_json_logging)
celery = create_celery(app)
