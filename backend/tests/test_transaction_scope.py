"""No transaction is open while SMTP or ffmpeg runs. The translator's tests check the same."""

import subprocess

import pytest

from tests.factories.media import create_helper_with_media
from tests.support.media import build_video, upload_video
from tests.support.sign_in import request_code
from waijai.extensions import db


@pytest.fixture
def record_transaction_states(monkeypatch):
    """Return a list that gets whether a transaction is open at each call of the function."""

    def record(owner, function_name):
        states, function = [], getattr(owner, function_name)

        def call_function(*arguments, **options):
            states.append(db.session().in_transaction())
            return function(*arguments, **options)

        monkeypatch.setattr(owner, function_name, call_function)
        return states

    return record


def test_code_is_mailed_outside_a_transaction(client, adapters, record_transaction_states):
    states = record_transaction_states(adapters.mailer, "send_mail")

    request_code(client)

    assert states == [False]


def test_video_is_probed_and_converted_outside_a_transaction(
    app, sign_in, run_pending_jobs, record_transaction_states
):
    client, content = sign_in(create_helper_with_media(app)), build_video()
    states = record_transaction_states(subprocess, "run")

    upload_video(client, content)
    run_pending_jobs()

    assert set(states) == {False}
