"""Server settings, read from the environment."""

import re
from typing import Literal

from pydantic import BaseModel, Field, ImportString, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_PATTERN = re.compile(
    r"placeholder|change[-_ ]?me|replace[-_ ]?me|\bexample\.(com|org|net)\b", re.IGNORECASE
)


class OidcProviderSettings(BaseModel):
    display_name: str
    issuer_url: str
    client_id: str
    client_secret: SecretStr
    token_endpoint_auth_method: Literal["client_secret_basic", "client_secret_post"] = (
        "client_secret_basic"
    )
    # Added to the authorization URL, such as {"response_mode": "form_post"}.
    authorize_params: dict[str, str] = {}


class Settings(BaseSettings):
    """Settings that every entry point needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    database_async_pool_size: int = 5
    redis_url: str
    # Redis pub/sub ignores the database number, so deployments that share a server differ here.
    redis_namespace: str = "kickslot"
    public_url: str
    token_secret: SecretStr = Field(min_length=32)
    terms_url: str
    privacy_url: str
    support_url: str
    app_store_url: str | None = None
    play_store_url: str | None = None
    email_codes_per_client_hour: int = 30
    oidc_providers: dict[str, OidcProviderSettings] = {}
    # The only URLs that may receive a social sign-in code.
    oidc_redirect_urls: list[str] = ["kickslot://auth-callback"]

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


class ProductionSettings(Settings):
    """Adds the settings of the production adapters, and rejects placeholder values."""

    public_url: str = Field(pattern=r"^https://")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: str
    payment_gateway_factory: ImportString  # type: ignore[type-arg]
    push_sender_factory: ImportString | None = None  # type: ignore[type-arg]

    @field_validator("*", mode="before")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        if PLACEHOLDER_PATTERN.search(str(value)):
            raise ValueError("the value is a placeholder")
        return value
