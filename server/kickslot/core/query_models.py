"""Reads a query model without FastAPI, which inspects each field's type on every request."""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from kickslot.core.schemas import RequestModel

Query = TypeVar("Query", bound=RequestModel)


def parse_query(model: type[Query], request: Request) -> Query:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        errors = [item | {"loc": ("query", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


def describe_query(model: type[RequestModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `parse_query`. All fields are optional."""
    schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
    return {
        "parameters": [
            {"name": name, "in": "query", "required": False, "schema": property_schema}
            for name, property_schema in schema["properties"].items()
        ]
    }
