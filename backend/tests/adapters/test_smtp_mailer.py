"""The smtplib adapter against a real SMTP server on loopback."""

import ssl
from contextlib import ExitStack
from typing import get_args

import pytest
from aiosmtpd.smtp import AuthResult

from tests.support.certificates import generate_certificate
from tests.support.sign_in import EMAIL, FAMILY_SIGN_UP, request_code, verify_code
from tests.support.smtp_server import Inbox, create_mailer, run_smtp_server
from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import UiLanguage
from waijai.services.accounts.code_mails import build_code_mail

CERTIFICATE, PRIVATE_KEY = generate_certificate()


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"secret", handled=False)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def start_server(inbox):
    """Start a server that delivers to `inbox`, and return its port."""
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(run_smtp_server(inbox, **options))


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate the client trusts."""
    pem_path = tmp_path / "server.pem"
    pem_path.write_text(CERTIFICATE + PRIVATE_KEY)
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(pem_path)
    return context


def test_code_delivered_by_smtp_signs_up(client, replace_adapters, start_server, inbox):
    replace_adapters(mailer=create_mailer(start_server()))
    request_code(client)

    (message,) = inbox.messages
    assert message["To"] == EMAIL
    assert message["From"] == "Waijai <no-reply@example.com>"
    assert verify_code(client, message["Subject"][:6], signUp=FAMILY_SIGN_UP).status_code == 200


@pytest.mark.parametrize("language", get_args(UiLanguage))
def test_mail_arrives_unchanged_in_every_language(start_server, inbox, language):
    subject, body = build_code_mail("deletion", language, "042917", 10)

    create_mailer(start_server()).send_mail(EMAIL, subject, body)

    (message,) = inbox.messages
    assert message["Subject"] == subject
    assert message.get_content().splitlines() == body.splitlines()


def test_starttls_with_a_password_delivers(start_server, inbox, tls_context):
    port = start_server(tls_context=tls_context, auth_required=True, authenticator=check_password)
    mailer = create_mailer(port, "starttls", smtp_username="waijai", smtp_password="secret")

    mailer.send_mail(EMAIL, "Subject", "Body")

    assert len(inbox.messages) == 1


def test_implicit_tls_delivers(start_server, inbox, tls_context):
    create_mailer(start_server(ssl_context=tls_context), "tls").send_mail(EMAIL, "Subject", "Body")

    assert len(inbox.messages) == 1


def test_untrusted_certificate_raises(start_server, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    mailer = create_mailer(start_server(tls_context=tls_context), "starttls")

    with pytest.raises(AdapterUnavailableError, match="SSLCertVerificationError"):
        mailer.send_mail(EMAIL, "Subject", "Body")


def test_starttls_never_falls_back_to_plain_text(start_server):
    with pytest.raises(AdapterUnavailableError, match="SMTPNotSupportedError"):
        create_mailer(start_server(), "starttls").send_mail(EMAIL, "Subject", "Body")


def test_refusal_raises_without_the_recipient(start_server, inbox):
    inbox.reply = f"550 {EMAIL} is unknown"

    with pytest.raises(AdapterUnavailableError) as raised:
        create_mailer(start_server()).send_mail(EMAIL, "Subject", "Body")

    assert str(raised.value) == "smtp_host=127.0.0.1 failed with SMTPDataError"
