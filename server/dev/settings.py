from pydantic import SecretStr

from kickslot.core.settings import Settings


class DevSettings(Settings):
    """Local defaults. The production settings reject this `token_secret` as a placeholder."""

    database_url: str = "postgresql://postgres@localhost:5432/kickslot_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_namespace: str = "kickslot_dev"
    public_url: str = "http://localhost:8000"
    token_secret: SecretStr = SecretStr("placeholder-token-secret-for-development")
    terms_url: str = "https://example.com/terms"
    privacy_url: str = "https://example.com/privacy"
    support_url: str = "https://example.com/support"
    email_codes_per_client_hour: int = 1000
    preview_port: int = 5173
    # The local OpenID provider's port. With 0, it takes a free one.
    oidc_port: int = 0
