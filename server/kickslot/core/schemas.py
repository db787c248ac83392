"""Base classes and field types of the API's camelCase JSON."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    """A body or query. A validator's ValueError text is shown to the user under that input."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise ValueError("Remove the invisible character from this text.")
        return value


def validate_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return day


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


LocalDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
StartHour = Annotated[int, Field(ge=0, le=23)]
EndHour = Annotated[int, Field(ge=0, le=24)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinates(RequestModel):
    lat: Latitude
    lng: Longitude


class FileResponse(ResponseModel):
    """A file for the app's share sheet."""

    file_name: str
    mime_type: str
    base64: str


class ValidationErrorItem(ResponseModel):
    field: str
    message: str


class ErrorResponse(ResponseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    validation_errors: list[ValidationErrorItem] | None = None
