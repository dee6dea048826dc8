"""Errors that reach the client. The app translates `code`; `message` is for developers."""

from typing import Any, ClassVar


class ApiError(Exception):
    status: ClassVar[int]

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status = 401


class PaymentRequiredError(ApiError):
    status = 402

    def __init__(self, message: str) -> None:
        super().__init__("subscription_required", message)


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status = 409


class InvalidInputError(ApiError):
    """`details` maps each invalid camelCase field name to a list of messages."""

    status = 422


class UpgradeRequiredError(ApiError):
    status = 426


class RateLimitError(ApiError):
    status = 429


class BadGatewayError(ApiError):
    status = 502


class ServiceUnavailableError(ApiError):
    status = 503
