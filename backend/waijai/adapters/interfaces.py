"""The interfaces that an entry point implements and hands to `create_app`."""

from collections.abc import Mapping
from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any, Protocol
from uuid import UUID

from flask import Response
from socketio import Manager

from waijai.enums import Language, SubscriptionStatus


class AdapterUnavailableError(Exception):
    """The outside service is unconfigured or unreachable, or its response is unusable."""


class DeliveryUnknownError(AdapterUnavailableError):
    """The connection ended before the mail server's reply, so it may have taken the mail."""


class Mailer(Protocol):
    def send_mail(
        self, recipient: str, subject: str, body: str, unsubscribe_url: str | None = None
    ) -> None: ...


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    is_email_verified: bool
    hosted_domain: str | None


class GoogleTokenVerifier(Protocol):
    def verify_token(self, id_token: str) -> GoogleIdentity | None:
        """Return the identity in `id_token`, or None if the token is invalid."""


class MediaStorage(Protocol):
    def save_file(self, key: str, source_path: Path) -> None: ...

    def open_local_path(self, key: str) -> AbstractContextManager[Path]:
        """Provide the file as a local path. Raises FileNotFoundError for an unknown `key`."""

    def build_response(self, key: str, mimetype: str) -> Response:
        """Serve the file, honouring the Range header. Raises FileNotFoundError likewise."""

    def delete_file(self, key: str) -> None:
        """Delete the file. An unknown `key` is not an error."""


class Translator(Protocol):
    def translate_text(self, text: str, target_language: Language) -> str: ...

    def generate_recommendation_reason(self, facts: list[str], language: Language) -> str: ...


@dataclass(frozen=True)
class VerifiedReceipt:
    external_id: str
    status: SubscriptionStatus
    period_end: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the store's current record for `receipt`, or None if the receipt is invalid."""


class PushGateway(Protocol):
    """A push replaces the `notification.new` event, so it must also reach an open app."""

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None: ...


class PresenceRegistry(Protocol):
    """The users who have a socket on any server. No method raises."""

    def add_sockets(self, user_ids_by_socket_id: Mapping[str, UUID]) -> None:
        """Add or renew the sockets. An entry that is not renewed expires."""

    def delete_socket(self, socket_id: str, user_id: UUID) -> None: ...

    def is_connected(self, user_id: UUID) -> bool:
        """Also true while the registry is unreachable."""


@dataclass(frozen=True)
class QueueState:
    name: str
    job_count: int
    oldest_job_age_seconds: float


class JobQueue(Protocol):
    def enqueue(self, job_name: str, arguments: tuple[str, ...]) -> None:
        """Add the job, unless one with the same name and `arguments` has yet to start."""

    def mark_started(self, job_name: str, arguments: tuple[str, ...]) -> None: ...

    def record_adapter_failure(self, adapter_name: str) -> None:
        """Count a failure in a worker, which has no metrics endpoint of its own."""

    def fetch_adapter_failure_counts(self) -> dict[str, int]: ...

    def fetch_queue_states(self) -> list[QueueState]: ...


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    google_token_verifier: GoogleTokenVerifier
    media_storage: MediaStorage
    translator: Translator
    receipt_verifier: ReceiptVerifier
    push_gateway: PushGateway
    presence: PresenceRegistry
    job_queue: JobQueue
    socket_manager: Manager
