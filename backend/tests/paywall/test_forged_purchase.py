"""The production entry point, in a process of its own, takes no client's word for a purchase."""

import json
import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.factories.users import FamilyFactory
from tests.support.database import fetch_all
from waijai.models.subscription import Subscription

SUBMIT_SCRIPT = """
import sys
from waijai.wsgi import app

token, body = sys.argv[1:]
headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
print(app.test_client().put("/subscription", data=body, headers=headers).status_code)
"""


def submit_to_production(settings, token, body):
    """Return the status code that production answers with, on the test database."""
    names = {"database_url", "redis_url", "public_url", "smtp_host", "mail_sender"}
    values = settings.model_dump(include=names | {"operator_name", "operator_email"})
    environment = {name.upper(): value for name, value in values.items()}
    environment["SECRET_KEY"] = settings.secret_key.get_secret_value()
    output = subprocess.check_output(
        [sys.executable, "-c", SUBMIT_SCRIPT, token, json.dumps(body)],
        cwd=Path(__file__).parents[2],
        env=os.environ | environment,
        text=True,
    )
    return int(output.splitlines()[-1])


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"receipt": "test-receipt:active:order-1"}, 503),
        ({"status": "active", "periodEnd": "2099-01-01T00:00:00Z"}, 422),
    ],
)
def test_forged_purchase_grants_nothing(app, create_token, body, expected_status):
    token = create_token(FamilyFactory(profile__free_views_used=5))

    status = submit_to_production(app.extensions["settings"], token, body)

    assert (status, fetch_all(Subscription)) == (expected_status, [])
