from collections.abc import Mapping
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from kickslot.core.error_handlers import describe_validation_error
from kickslot.core.errors import InvalidRequestError

M = TypeVar("M", bound=BaseModel)


def parse_values(model: type[M], values: Mapping[str, object]) -> M:
    """Validate a form or a query string as the API would. An empty input counts as omitted."""
    try:
        return model.model_validate({name: value for name, value in values.items() if value != ""})
    except ValidationError as error:
        items = [
            describe_validation_error({**item, "loc": ("form", *item["loc"])})
            for item in error.errors()
        ]
        raise InvalidRequestError("invalid_input", items[0].message, items) from error
