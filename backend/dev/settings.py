"""Local defaults for the settings that production requires."""

from pathlib import Path

from pydantic import SecretStr

from waijai.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[2] / "build" / "dev"


class DevSettings(Settings):
    database_url: str = "postgresql:///waijai_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://127.0.0.1:5050"
    extra_socket_origins: list[str] = ["http://localhost:8081", "http://127.0.0.1:8081"]  # noqa: RUF012
    operator_name: str = "Waijai (development)"
    operator_email: str = "support@example.com"
    smtp_host: str = "127.0.0.1"
    mail_sender: str = "Waijai <no-reply@example.com>"
    media_directory: Path = DATA_DIRECTORY / "media"
