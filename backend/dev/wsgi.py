"""The development entry point, for gunicorn, Celery and the flask command."""

from dev.app import create_dev_app
from dev.settings import DevSettings
from waijai.cli import create_admin
from waijai.jobs import create_celery

app = create_dev_app(DevSettings())
app.cli.add_command(create_admin)
celery = create_celery(app)
