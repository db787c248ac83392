"""Errors that the API returns. Each `message` is shown to the user."""

from typing import TypeVar

from kickslot.core.schemas import ValidationErrorItem

T = TypeVar("T")


class ApiError(Exception):
    status_code = 500

    def __init__(
        self, code: str, message: str, validation_errors: list[ValidationErrorItem] | None = None
    ) -> None:
        super().__init__(f"code={code}, message={message}")
        self.code = code
        self.message = message
        self.validation_errors = validation_errors


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "Please sign in again.")


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for another user's resource, so that its existence is not revealed."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"We couldn't find that {resource_name}.")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidRequestError(ApiError):
    status_code = 422


class InvalidFieldError(InvalidRequestError):
    """The app shows `message` under the input named `field` (camelCase)."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(
            "invalid_input", message, [ValidationErrorItem(field=field, message=message)]
        )


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__("rate_limited", message)


class UnavailableError(ApiError):
    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__("unavailable", message)


def require_found(resource: T | None, resource_name: str) -> T:
    if resource is None:
        raise NotFoundError(resource_name)
    return resource
