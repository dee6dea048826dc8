from datetime import timedelta
from functools import partial
from threading import get_ident
from typing import get_args
from unittest.mock import Mock

import bcrypt
import pytest
import time_machine

from tests.factories.users import FamilyFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from tests.support.sign_in import (
    EMAIL,
    build_wrong_code,
    obtain_code,
    request_code,
    verify_code,
)
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.enums import UiLanguage
from waijai.models.email_code import EmailCode
from waijai.services.accounts import email_codes


@pytest.fixture(autouse=True)
def family():
    return FamilyFactory(email=EMAIL)


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


def request_codes(client, clock, ip_addresses):
    """Request one code from each address, 30 s apart, and return the status codes."""
    status_codes = []
    for ip_address in ip_addresses:
        status_codes.append(request_code(client, ip_address=ip_address).status_code)
        clock.shift(30)
    return status_codes


def exhaust_new_code(client, email=EMAIL):
    code = obtain_code(client, email)
    for _ in range(5):
        verify_code(client, build_wrong_code(code), email)
    return code


def test_response_is_the_same_for_known_and_unknown_addresses(client):
    known, unknown = request_code(client), request_code(client, "unknown@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize("email", ["", "anna", "anna@", "a@b.c\r\nBcc: x@example.com", "\ud800", 7])
def test_malformed_email_returns_422(client, email):
    assert list(request_code(client, email).json["error"]["details"]) == ["email"]


def test_each_interface_language_has_its_own_mail(client, adapters):
    for language in get_args(UiLanguage):
        request_code(client, f"{language}@example.com", uiLang=language)

    assert len({mail.body.splitlines()[0] for mail in adapters.mailer.sent_mails}) == 7


def test_mail_has_the_code_in_subject_and_body(client, adapters):
    code = obtain_code(client)

    (mail,) = adapters.mailer.sent_mails
    assert mail.subject == f"{code} is your Waijai code"
    assert f"\n{code}\n" in mail.body


def test_code_is_stored_as_a_bcrypt_hash(client):
    code = obtain_code(client)

    assert bcrypt.checkpw(code.encode(), fetch_one(EmailCode).code_hash.encode())


def test_bcrypt_runs_outside_the_request_thread(client, monkeypatch):
    code = obtain_code(client)
    thread_ids = []
    monkeypatch.setattr(bcrypt, "checkpw", lambda *_: thread_ids.append(get_ident()))

    verify_code(client, code)

    assert len(thread_ids) == 1
    assert thread_ids != [get_ident()]


def test_bcrypt_calls_of_concurrent_requests_do_not_overlap(app, monkeypatch):
    hash_password, running_calls, running_counts = bcrypt.hashpw, [], []

    def record_overlap(code, _salt):
        running_calls.append(code)
        code_hash = hash_password(code, bcrypt.gensalt(9))
        running_counts.append(len(running_calls))
        running_calls.pop()
        return code_hash

    monkeypatch.setattr(bcrypt, "hashpw", record_overlap)
    emails = ["first@example.com", "second@example.com", "third@example.com"]

    run_in_parallel(*(partial(request_code, app.test_client(), email) for email in emails))

    assert running_counts == [1, 1, 1]


def test_newest_code_is_compared_first(client, clock, monkeypatch):
    obtain_code(client)
    clock.shift(30)
    newest_code = obtain_code(client)
    monkeypatch.setattr(bcrypt, "checkpw", Mock(wraps=bcrypt.checkpw))

    verify_code(client, newest_code)

    assert bcrypt.checkpw.call_count == 1


@pytest.mark.parametrize("typed_code", ["၀၄၂၉၁၇", "042 917", "๐๔๒๙๑๗", "０４２９１７", "ဝ၄၂၉၁၇"])
def test_code_is_accepted_in_any_digits(client, monkeypatch, typed_code):
    monkeypatch.setattr(email_codes.secrets, "randbelow", lambda _: 42_917)
    request_code(client)

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "1" * 100, "\ud800", 123456])
def test_malformed_code_returns_422(client, code):
    assert list(verify_code(client, code).json["error"]["details"]) == ["code"]


def test_wrong_code_returns_401(client):
    response = verify_code(client, build_wrong_code(obtain_code(client)))

    assert get_error(response) == (401, "invalid_code")


def test_code_of_another_address_returns_401(client):
    assert verify_code(client, obtain_code(client, "other@example.com")).status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_ten_minutes(client, clock, elapsed_seconds, expected_status):
    code = obtain_code(client)
    clock.shift(elapsed_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_code_works_once(client):
    code = obtain_code(client)

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_concurrent_uses_of_one_code_create_one_session(app, client):
    code = obtain_code(client)

    responses = run_in_parallel(*(partial(verify_code, app.test_client(), code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    code = obtain_code(client)
    for _ in range(failure_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_fifth_wrong_code_reports_that_attempts_ran_out(client):
    wrong_code = build_wrong_code(obtain_code(client))

    error_codes = [get_error(verify_code(client, wrong_code))[1] for _ in range(5)]

    assert error_codes == ["invalid_code"] * 4 + ["code_attempts_exhausted"]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_correct_code_without_attempts_left_names_the_cause_for_any_address(client, email):
    code = exhaust_new_code(client, email)

    assert get_error(verify_code(client, code, email)) == (401, "code_attempts_exhausted")


def test_exhausted_code_can_be_replaced_at_once(client):
    exhaust_new_code(client)

    assert verify_code(client, obtain_code(client)).status_code == 200


def test_concurrent_guesses_do_not_exceed_five_attempts(app, client):
    wrong_code = build_wrong_code(obtain_code(client))

    run_in_parallel(*(partial(verify_code, app.test_client(), wrong_code) for _ in range(8)))

    assert fetch_one(EmailCode).attempt_count == 5


def test_resend_within_30_seconds_returns_429(client, clock):
    request_code(client)
    clock.shift(29)

    assert get_error(request_code(client)) == (429, "resend_too_soon")


def test_concurrent_requests_send_one_mail(app, adapters):
    run_in_parallel(*(partial(request_code, app.test_client()) for _ in range(3)))

    assert len(adapters.mailer.sent_mails) == 1


def test_previous_code_stays_valid_after_a_resend(client, clock):
    first_code = obtain_code(client)
    clock.shift(30)
    obtain_code(client)

    assert verify_code(client, first_code).status_code == 200


def test_sign_in_invalidates_the_other_codes(client, clock):
    first_code = obtain_code(client)
    clock.shift(30)
    verify_code(client, obtain_code(client))

    assert verify_code(client, first_code).status_code == 401


def test_sixth_code_for_one_email_and_ip_address_returns_429(client, clock):
    status_codes = request_codes(client, clock, ["192.0.2.1"] * 6 + ["192.0.2.2"])

    assert status_codes == [204, 204, 204, 204, 204, 429, 204]


def test_twenty_first_code_for_one_email_returns_429(client, clock):
    status_codes = request_codes(client, clock, [f"192.0.2.{index}" for index in range(21)])

    assert status_codes == [204] * 20 + [429]


def test_early_resend_states_the_remaining_time(client, clock):
    request_code(client)
    clock.shift(12)

    assert request_code(client).json["error"]["details"] == {"retryAfterSeconds": 18}


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_send_limit_states_the_remaining_time_for_any_address(client, clock, email):
    for _ in range(5):
        request_code(client, email)
        clock.shift(60)

    error = request_code(client, email).json["error"]

    assert error["code"] == "too_many_codes"
    assert error["details"] == {"retryAfterSeconds": 3300}


def test_limit_per_ip_address_states_its_window(client, monkeypatch):
    monkeypatch.setattr(email_codes, "SEND_LIMIT_PER_IP_ADDRESS", "1/hour")
    request_code(client, "other@example.com")

    assert request_code(client).json["error"]["details"] == {"retryAfterSeconds": 3600}


def test_send_limit_resets_after_an_hour(client, clock):
    request_codes(client, clock, ["127.0.0.1"] * 5)
    clock.shift(timedelta(hours=1))

    assert request_code(client).status_code == 204


def test_mail_failure_returns_503_and_allows_an_immediate_retry(client, replace_adapters):
    send_mail = Mock(side_effect=[AdapterUnavailableError("connection refused"), None])
    replace_adapters(mailer=Mock(send_mail=send_mail))

    assert get_error(request_code(client)) == (503, "mail_unavailable")
    assert request_code(client).status_code == 204


def test_periodic_job_deletes_codes_after_an_hour(client, clock, run_job):
    request_code(client)
    clock.shift(timedelta(hours=1))
    request_code(client)

    run_job("delete_expired_credentials")

    assert [row.created_at for row in fetch_all(EmailCode)] == [get_current_time()]
