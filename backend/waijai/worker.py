"""The production entry point for the Celery worker and beat."""

from waijai.api.background_jobs import create_celery
from waijai.wsgi import app

celery = create_celery(app)
