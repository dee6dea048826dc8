"""Checks the prerequisites, then creates, migrates and seeds the development database."""

import shutil
import sys

import click
import psycopg
import redis
from flask_migrate import upgrade
from sqlalchemy import select

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, disable_synchronous_commit, drop_database
from dev.seed import seed_database
from dev.settings import DevSettings
from waijai.extensions import db
from waijai.models.user import User


@click.command()
@click.option("--reset", is_flag=True, help="Delete the database, queued jobs and media first.")
def prepare_database(reset: bool) -> None:
    settings = DevSettings()
    if shutil.which("ffmpeg") is None:
        sys.exit("ffmpeg is not on PATH.")
    try:
        redis_client = redis.Redis.from_url(settings.redis_url)
        redis_client.ping()
        if reset:
            redis_client.flushdb()
            drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        create_database_if_missing(settings.database_url)
        disable_synchronous_commit(settings.database_url)
    except redis.ConnectionError:
        sys.exit("Redis is unreachable: start it or set REDIS_URL.")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unusable: start it or set DATABASE_URL ({reason}).")

    with create_dev_app(settings).app_context():
        upgrade()
        if db.session.scalar(select(User.id).limit(1)) is None:
            seed_database()


if __name__ == "__main__":
    prepare_database()
