"""Bodies of the sign-up, sign-in and account routes."""

import unicodedata
from datetime import date
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from tuckleaf.enums import Tier
from tuckleaf.schemas.common import ApiModel, StorableText, UtcTime

MAX_PASSWORD_LENGTH = 1024

_get_time_zones = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in _get_time_zones():
        raise PydanticCustomError("time_zone", "Must be an IANA time zone, such as Europe/London")
    return name


def normalize_email(email: object) -> object:
    return email.strip().lower() if isinstance(email, str) else email


def check_normalized_length(password: str) -> str:
    """A password is hashed in NFKC, where one character can expand to 18, past passlib's limit."""
    if len(unicodedata.normalize("NFKC", password)) > MAX_PASSWORD_LENGTH:
        raise PydanticCustomError("password_length", "Must have at most 1024 characters in NFKC")
    return password


def normalize_code(code: str) -> str:
    """Keep the digits of a typed or pasted code, from any script, as ASCII."""
    return "".join(str(unicodedata.decimal(digit)) for digit in code if digit.isdecimal())


Code = Annotated[str, Field(min_length=1, max_length=64), AfterValidator(normalize_code)]
Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Password = Annotated[
    StorableText,
    Field(min_length=1, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(check_normalized_length),
]
NewPassword = Annotated[
    StorableText,
    Field(min_length=8, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(check_normalized_length),
]
TimeZone = Annotated[str, AfterValidator(check_time_zone), Field(examples=["Europe/London"])]
DeviceName = Annotated[StorableText, Field(max_length=200)]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    time_zone: TimeZone | None = None
    device_name: DeviceName | None = None


class LoginRequest(SignupRequest):
    password: Password
    restore_ticket: Annotated[StorableText, Field(max_length=2000)] | None = None


class PasswordCheck(ApiModel):
    password: Password


class PasswordChange(PasswordCheck):
    new_password: NewPassword


class EmailCodeRequest(PasswordCheck):
    email: Email


class EmailConfirmation(ApiModel):
    code: Code


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordReset(ResetCodeRequest):
    code: Code
    password: NewPassword


class AccountUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    app_lock: bool | None = None
    time_zone: TimeZone | None = None


class Account(ApiModel):
    id: UUID
    email: str
    is_email_confirmed: bool
    tier: Tier
    sessions_this_month: int
    month_start: date = Field(description="The first day of the current month in `timeZone`.")
    app_lock: bool
    time_zone: str
    created_at: UtcTime


class SignInSummary(ApiModel):
    id: UUID
    device_name: str | None
    is_current: bool
    created_at: UtcTime
    last_used_at: UtcTime


class SignInList(ApiModel):
    sign_ins: list[SignInSummary]


class AuthResponse(ApiModel):
    token: str
    restore_ticket: str = Field(
        description="Sent with the next login, it restores an account that a backup lacks."
    )
    user: Account
