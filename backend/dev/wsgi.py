"""The development entry point, for gunicorn, Celery and the flask command."""

from dev.app import create_dev_app
from dev.settings import DevSettings
from waijai.api.background_jobs import create_celery

app = create_dev_app(DevSettings())
celery = create_celery(app)
