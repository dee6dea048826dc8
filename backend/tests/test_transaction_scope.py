"""No transaction is open while SMTP, ffmpeg, a media save or a receipt verification runs."""

import subprocess

import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.users import FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.media import build_video, upload_document, upload_video
from tests.support.sign_in import request_code
from waijai.clock import get_current_time
from waijai.extensions import db


@pytest.fixture
def record_transaction_states(monkeypatch):
    """Return a list that gets whether a transaction is open at each call of the function."""

    def record_calls(owner, function_name):
        states, function = [], getattr(owner, function_name)

        def call_function(*arguments, **options):
            states.append(db.session().in_transaction())
            return function(*arguments, **options)

        monkeypatch.setattr(owner, function_name, call_function)
        return states

    return record_calls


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


@pytest.mark.parametrize("upload", [upload_video, upload_document])
def test_upload_is_saved_outside_a_transaction(
    sign_in, adapters, record_transaction_states, upload
):
    states = record_transaction_states(adapters.media_storage, "save_file")

    upload(sign_in(HelperFactory()))

    assert states == [False]


def test_renditions_are_saved_outside_a_transaction(
    sign_in, adapters, run_pending_jobs, record_transaction_states
):
    upload_video(sign_in(HelperFactory()))
    states = record_transaction_states(adapters.media_storage, "save_file")

    run_pending_jobs()

    assert states == [False, False, False]


def test_receipt_is_verified_outside_a_transaction(sign_in, adapters, record_transaction_states):
    states = record_transaction_states(adapters.receipt_verifier, "verify_receipt")

    sign_in(FamilyFactory()).put("/subscription", json={"receipt": "test-receipt:active:order-1"})

    assert states == [False]


def test_due_receipts_are_verified_outside_a_transaction(
    adapters, run_job, record_transaction_states
):
    SubscriberFactory.create_batch(
        2, subscription__period_end=get_current_time(), subscription__receipt="refunded"
    )
    states = record_transaction_states(adapters.receipt_verifier, "verify_receipt")

    run_job("refresh_subscriptions")

    assert states == [False, False]
