from datetime import timedelta
from typing import get_args
from unittest.mock import Mock

import pytest

from tests.factories.users import HelperFactory
from tests.support.database import fetch_all
from tests.support.sign_in import EMAIL, change_email
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.enums import ReportReason, UiLanguage
from waijai.models.account_mail import AccountMail
from waijai.services.accounts.account_mail_texts import ACCOUNT_MAIL_TEXTS
from waijai.services.safety.reason_texts import REASON_TEXTS


@pytest.fixture
def refused_mail(sign_in, adapters, replace_adapters, run_pending_jobs):
    """The notice to the old address, after one attempt that the mail server refused."""
    change_email(sign_in(HelperFactory(email=EMAIL)), "new@example.com")
    adapters.mailer.sent_mails.clear()
    replace_adapters(mailer=Mock(send_mail=Mock(side_effect=AdapterUnavailableError)))
    run_pending_jobs()
    replace_adapters(mailer=adapters.mailer)


@pytest.mark.usefixtures("refused_mail")
@pytest.mark.parametrize(
    ("delay", "recipients"),
    [(timedelta(minutes=4), []), (timedelta(minutes=6), [EMAIL]), (timedelta(days=3), [])],
)
def test_refused_mail_is_retried_after_five_minutes_for_two_days(
    adapters, run_job, time_machine, delay, recipients
):
    time_machine.move_to(get_current_time() + delay)

    run_job("send_account_mails")

    assert [mail.recipient for mail in adapters.mailer.sent_mails] == recipients


def test_old_address_is_not_kept_after_its_mail(sign_in, run_pending_jobs):
    change_email(sign_in(HelperFactory()), "new@example.com")

    run_pending_jobs()

    assert fetch_all(AccountMail) == []


@pytest.mark.parametrize("kind", ACCOUNT_MAIL_TEXTS)
def test_mail_has_every_language(kind):
    assert set(ACCOUNT_MAIL_TEXTS[kind]) == set(get_args(UiLanguage))


@pytest.mark.parametrize("language", get_args(UiLanguage))
def test_every_suspension_reason_has_a_text(language):
    assert set(REASON_TEXTS[language]) == set(get_args(ReportReason))
