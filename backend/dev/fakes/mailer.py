import re
from dataclasses import dataclass


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    body: str


class FakeMailer:
    """Prints each mail and keeps it in memory."""

    def __init__(self) -> None:
        self.sent_mails: list[SentMail] = []

    def send_mail(
        self, recipient: str, subject: str, body: str, _unsubscribe_url: str | None = None
    ) -> None:
        self.sent_mails.append(SentMail(recipient, subject, body))
        print(f"Mail to {recipient}: {subject}", flush=True)

    def find_latest_code(self, recipient: str) -> str | None:
        for mail in reversed(self.sent_mails):
            if mail.recipient == recipient and (
                match := re.search(r"(?<![0-9a-f-])[0-9]{6}(?![0-9a-f-])", mail.body)
            ):
                return match.group()
        return None
