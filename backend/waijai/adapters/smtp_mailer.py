"""`Mailer` over the operator's SMTP server."""

import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = self._build_message(recipient, subject, body)
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._ssl_context)
                if settings.smtp_username and settings.smtp_password:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(message)
        except OSError as error:
            # The text of an SMTP error can contain the recipient, which must stay out of logs.
            raise AdapterUnavailableError(
                f"smtp_host={settings.smtp_host} failed with {type(error).__name__}"
            ) from None

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage(SMTP.clone(cte_type="7bit"))
        message["From"] = self._settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body)
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._ssl_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
