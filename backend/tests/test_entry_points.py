"""The production entry points, each in a process of its own."""

import json
import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

import pytest
import websocket

from tests.factories.users import FamilyFactory
from tests.support.database import fetch_all, fetch_one
from waijai.models.subscription import Subscription
from waijai.models.user import User

BACKEND_DIRECTORY = Path(__file__).parents[1]
PUT_SUBSCRIPTION_SCRIPT = """
import sys
from waijai.wsgi import app

token, body = sys.argv[1:]
headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
print(app.test_client().put("/subscription", data=body, headers=headers).status_code)
"""


@pytest.fixture
def environment(app):
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(("PG", "PYTHON"))
    }
    return inherited | {
        "DATABASE_URL": app.extensions["settings"].database_url,
        "REDIS_URL": "memory://",
        "SMTP_HOST": "127.0.0.1",
        "SECRET_KEY": app.extensions["settings"].secret_key.get_secret_value(),
        "PUBLIC_URL": "https://api.example.com",
        "OPERATOR_NAME": "Example Ltd",
        "OPERATOR_EMAIL": "support@example.com",
        "MAIL_SENDER": "no-reply@example.com",
    }


@pytest.fixture
def server_address(environment):
    """The host and port of the production app under gunicorn."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--worker-class", "gevent", "--bind", f"fd://{listener.fileno()}"]
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "waijai.wsgi:app"],
            cwd=BACKEND_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        ) as server:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
            server.send_signal(signal.SIGQUIT)


def run_python(environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BACKEND_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_missing_setting_is_named(environment):
    del environment["SECRET_KEY"]

    result = run_python(environment, "-c", "import waijai.wsgi")

    assert result.returncode == 1
    assert result.stderr.splitlines()[1:] == ["SECRET_KEY: Field required"]


def test_invalid_secret_is_named_without_its_value(environment):
    result = run_python(environment | {"SECRET_KEY": "hunter2"}, "-c", "import waijai.wsgi")

    assert "SECRET_KEY" in result.stderr
    assert "hunter2" not in result.stderr


def test_worker_schedules_the_periodic_jobs(environment):
    script = (
        "from waijai.worker import celery; celery.finalize(); print(*celery.conf.beat_schedule)"
    )

    assert "delete_expired_credentials" in run_python(environment, "-c", script).stdout.split()


def test_flask_command_creates_an_admin(environment):
    run_python(environment, "-m", "flask", "-A", "waijai.wsgi", "create-admin", "anna@example.com")

    assert fetch_one(User, email="anna@example.com").role == "admin"


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"receipt": "test-receipt:active:order-1"}, 503),
        ({"status": "active", "periodEnd": "2099-01-01T00:00:00Z"}, 422),
    ],
)
def test_forged_purchase_grants_nothing(environment, create_token, body, expected_status):
    token = create_token(FamilyFactory(profile__free_views_used=5))

    result = run_python(environment, "-c", PUT_SUBSCRIPTION_SCRIPT, token, json.dumps(body))

    assert int(result.stdout) == expected_status
    assert fetch_all(Subscription) == []


def test_socket_frame_over_64_kb_closes_the_connection(server_address):
    url = f"ws://{server_address}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, suppress_origin=True, timeout=60)
    connection.recv()  # The Engine.IO handshake.

    connection.send("4" * (64 * 1024 + 1))

    opcode, payload = connection.recv_data()
    assert opcode == websocket.ABNF.OPCODE_CLOSE
    assert int.from_bytes(payload[:2]) == websocket.STATUS_MESSAGE_TOO_BIG
