"""Server configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, Field, JsonValue, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class S3Settings(BaseModel):
    endpoint_url: str
    bucket: str
    region: str = "us-east-1"
    access_key_id: str
    secret_access_key: SecretStr


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_nested_delimiter="__")

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    # `extra_socket_origins` holds origins other than public_url that may open a socket.
    extra_socket_origins: list[str] = []
    trusted_proxy_count: int = 0
    # An older app gets status 426. The default is the oldest release that works with this API.
    min_app_version: str = Field("1.1.0", pattern=r"^[0-9]{1,9}\.[0-9]{1,9}\.[0-9]{1,9}$")

    operator_name: str
    operator_email: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    google_client_ids: list[str] = []

    media_directory: Path = Path("/var/lib/waijai/media")
    # `s3` replaces media_directory when set, as S3__BUCKET and so on.
    s3: S3Settings | None = None

    translator_base_url: str | None = None
    translator_model: str | None = None
    translator_api_key: SecretStr | None = None
    # `translator_extra_body` is merged into each request's body. A null value deletes that field.
    translator_extra_body: dict[str, JsonValue] = {}

    turn_urls: list[str] = []
    turn_secret: SecretStr | None = None
