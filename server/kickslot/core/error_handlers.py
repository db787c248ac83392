"""Converts exceptions to `{code, message, validationErrors?}` responses."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kickslot.core.email import EmailDeliveryError
from kickslot.core.errors import ApiError, InvalidRequestError, UnavailableError
from kickslot.core.gateway import GatewayError
from kickslot.core.logs import get_request_id_headers
from kickslot.core.schemas import ErrorResponse, ValidationErrorItem

VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "value_error": "{error}",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "greater_than": "Enter more than {gt}.",
    "less_than_equal": "Enter {le} or less.",
    "less_than": "Enter less than {lt}.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
    "json_invalid": "The request isn't valid JSON.",
}
BUSY_MESSAGE = "Kickslot is having trouble right now. Try again in a moment."
UNAVAILABLE_MESSAGES: dict[type[Exception], str] = {
    OperationalError: BUSY_MESSAGE,
    PoolTimeoutError: BUSY_MESSAGE,
    RedisError: BUSY_MESSAGE,
    GatewayError: "We can't reach the payment processor. Try again in a moment.",
    EmailDeliveryError: "We couldn't send the email. Try again in a moment.",
}

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, validation_errors=error.validation_errors
    )
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), error.status_code)


def describe_validation_error(error: dict[str, Any]) -> ValidationErrorItem:
    is_blank = error.get("input") in (None, "") and error["type"] != "value_error"
    template = VALIDATION_MESSAGES.get(
        "missing" if is_blank else error["type"], "Check this value."
    )
    context = {
        name: int(value) if isinstance(value, float) and value.is_integer() else value
        for name, value in error.get("ctx", {}).items()
    }
    return ValidationErrorItem(
        field=".".join(str(part) for part in error["loc"][1:]),
        message=template.format_map(context),
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        items = [describe_validation_error(item) for item in error.errors()]
        return create_error_response(InvalidRequestError("invalid_input", items[0].message, items))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": "http_error", "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Runs outside all middleware. Starlette then raises `error` for the server to log."""
        response = create_error_response(ApiError("internal_error", BUSY_MESSAGE))
        response.headers.update(get_request_id_headers())
        return response

    async def handle_dependency_failure(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency failed", exc_info=error)
        message = next(
            message
            for error_class, message in UNAVAILABLE_MESSAGES.items()
            if isinstance(error, error_class)
        )
        return create_error_response(UnavailableError(message))

    for error_class in UNAVAILABLE_MESSAGES:
        app.add_exception_handler(error_class, handle_dependency_failure)
