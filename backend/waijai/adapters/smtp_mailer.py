"""`Mailer` over the operator's SMTP server."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

from waijai.adapters.interfaces import AdapterUnavailableError, DeliveryUnknownError
from waijai.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context()

    def send_mail(
        self, recipient: str, subject: str, body: str, unsubscribe_url: str | None = None
    ) -> None:
        message = self._build_message(recipient, subject, body)
        if unsubscribe_url:
            # Assigning a long URL would fold it into encoded words, which mail providers ignore.
            message.set_raw("List-Unsubscribe", f"<{unsubscribe_url}>")
            message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        try:
            with closing(self._open_connection()) as connection:
                self._start_session(connection)
                self._transmit_message(connection, message)
        except OSError as error:
            # The text of an SMTP error can contain the recipient, which must stay out of logs.
            raise AdapterUnavailableError(
                f"smtp_host={self._settings.smtp_host} failed with {type(error).__name__}"
            ) from None

    def _start_session(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls":
            connection.starttls(context=self._ssl_context)
        connection.ehlo_or_helo_if_needed()
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())

    def _transmit_message(self, connection: smtplib.SMTP, message: EmailMessage) -> None:
        try:
            connection.send_message(message)
        except smtplib.SMTPServerDisconnected:
            raise DeliveryUnknownError(
                f"smtp_host={self._settings.smtp_host} did not confirm the mail"
            ) from None
        # The server has taken the mail, whatever happens to QUIT.
        with suppress(OSError):
            connection.quit()

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage(SMTP.clone(cte_type="7bit", refold_source="none"))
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
