"""The base model and the field types that every request and response uses."""

import re
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# Any UTC offset applied to these years stays inside the range of `datetime`.
MIN_YEAR = 1900
MAX_YEAR = 9998
# The largest offset that PostgreSQL accepts.
MAX_UTC_OFFSET = timedelta(hours=15, minutes=59)

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ApiModel):
    code: str = Field(description="A stable identifier for the app to branch on.")
    detail: str = Field(description="An explanation. It never holds diary text.")


def describe_errors(descriptions: dict[int, str]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument from error descriptions keyed by HTTP status."""
    return {
        status_code: {"model": ErrorResponse, "description": description}
        for status_code, description in descriptions.items()
    }


def check_characters(text: str) -> str:
    if _UNSTORABLE_CHARACTER.search(text):
        raise PydanticCustomError("invalid_character", "Must not contain NUL or a lone surrogate")
    return text


def check_not_blank(text: str) -> str:
    if not text.strip():
        raise PydanticCustomError("blank_text", "Must not be blank")
    return text


def check_time_range(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise PydanticCustomError("year_range", "Year must be between 1900 and 9998")
    if abs(timestamp.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
        raise PydanticCustomError("offset_range", "UTC offset must be less than 16 hours")
    return timestamp


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Reduce `timestamp` to the precision of a JavaScript Date, so that comparisons agree."""
    if excess := timestamp.microsecond % 1000:
        return timestamp.replace(microsecond=timestamp.microsecond - excess)
    return timestamp


def format_utc(timestamp: datetime) -> str:
    """Format `timestamp` exactly as JavaScript's `Date.prototype.toISOString` does."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds")[:-6] + "Z"


_DATE_TIME_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})

StorableText = Annotated[str, AfterValidator(check_characters)]
NonBlankText = Annotated[StorableText, AfterValidator(check_not_blank)]
RequestTime = Annotated[
    AwareDatetime, AfterValidator(check_time_range), AfterValidator(truncate_to_milliseconds)
]
UtcTime = Annotated[datetime, PlainSerializer(format_utc, when_used="json"), _DATE_TIME_SCHEMA]

# Response values that PostgreSQL has already formatted.
FormattedTime = Annotated[str, _DATE_TIME_SCHEMA]
FormattedUuid = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]
