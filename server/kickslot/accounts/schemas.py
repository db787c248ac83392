import re
from typing import Annotated, Literal
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, field_validator

from kickslot.accounts.models import PlayingPosition, PreferredFoot, Role
from kickslot.core.schemas import RequestModel, ResponseModel
from kickslot.media.schemas import ImageResponse
from kickslot.regions.schemas import RegionResponse

USERNAME_PATTERN = re.compile(r"[a-z0-9_.]{3,20}")


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address, like you@example.com.") from error
    return address.normalized.lower()


def normalize_username(username: str) -> str:
    normalized_username = username.removeprefix("@").lower()
    if not USERNAME_PATTERN.fullmatch(normalized_username):
        raise ValueError("Use 3 to 20 letters (a–z), digits, dots or underscores.")
    return normalized_username


def normalize_email_code(code: str) -> str:
    digits = "".join(code.split())
    if not re.fullmatch("[0-9]{6}", digits):
        raise ValueError("Enter the 6 digits from the email.")
    return digits


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
EmailCodeDigits = Annotated[str, AfterValidator(normalize_email_code)]
Username = Annotated[str, AfterValidator(normalize_username)]
Nickname = Annotated[str, Field(min_length=1, max_length=40)]


class EmailCodeRequest(RequestModel):
    email: EmailAddress


class EmailSignInRequest(RequestModel):
    email: EmailAddress
    code: EmailCodeDigits


class AuthorizationQuery(RequestModel):
    redirect_url: str = Field(max_length=2000)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")


class SocialSignInRequest(RequestModel):
    code: str = Field(pattern=r"^[A-Za-z0-9_-]{1,100}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class OnboardingRequest(RequestModel):
    username: Username
    nickname: Nickname
    role: Literal[Role.PLAYER, Role.OWNER] = Role.PLAYER
    region_id: UUID
    accepts_terms: bool
    confirms_age: bool

    @field_validator("accepts_terms")
    @classmethod
    def require_terms(cls, accepts_terms: bool) -> bool:
        if not accepts_terms:
            raise ValueError("Accept the terms to continue.")
        return accepts_terms

    @field_validator("confirms_age")
    @classmethod
    def require_age(cls, confirms_age: bool) -> bool:
        if not confirms_age:
            raise ValueError("You must be 14 or over to use Kickslot.")
        return confirms_age


class AccountUpdateRequest(RequestModel):
    """An omitted value is kept. Null clears `photo_id`, `position`, `foot` and `bio`."""

    nickname: Nickname | None = None
    region_id: UUID | None = None
    photo_id: UUID | None = None
    position: PlayingPosition | None = None
    foot: PreferredFoot | None = None
    bio: Annotated[str, Field(max_length=280)] | None = None


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    username: str | None
    nickname: str | None
    role: Role
    photo: ImageResponse | None
    position: PlayingPosition | None
    foot: PreferredFoot | None
    bio: str | None
    region: RegionResponse | None
    is_onboarded: bool


class SignInResponse(ResponseModel):
    token: str
    user: AccountResponse


class UserSummary(ResponseModel):
    """What other users may see of an account."""

    id: UUID
    username: str | None
    nickname: str
    photo: ImageResponse | None


class SignInProvider(ResponseModel):
    id: str
    name: str


class AppConfigResponse(ResponseModel):
    sign_in_providers: list[SignInProvider]
    terms_url: str
    privacy_url: str
    support_url: str
