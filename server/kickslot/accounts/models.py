from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kickslot.core.database import Entity
from kickslot.regions.models import Region


class Role(StrEnum):
    PLAYER = "player"
    OWNER = "owner"
    ADMIN = "admin"


class PlayingPosition(StrEnum):
    GOALKEEPER = "goalkeeper"
    DEFENDER = "defender"
    MIDFIELDER = "midfielder"
    FORWARD = "forward"


class PreferredFoot(StrEnum):
    LEFT = "left"
    RIGHT = "right"
    BOTH = "both"


class User(Entity):
    """`username`, `nickname` and `region_id` are NULL until onboarding."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "region_id", "nickname", "id"),
        UniqueConstraint("id", "region_id"),
    )

    # `email` and `username` are stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    username: Mapped[str | None] = mapped_column(unique=True)
    # With the collation of `collate_name`, the index serves lists that sort by name.
    nickname: Mapped[str | None] = mapped_column(Text(collation="und-x-icu"))
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    region_id: Mapped[UUID | None] = mapped_column(ForeignKey("regions.id"), index=True)
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    position: Mapped[PlayingPosition | None]
    foot: Mapped[PreferredFoot | None]
    bio: Mapped[str | None]
    onboarded_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    region: Mapped[Region | None] = relationship()


class AuthSession(Entity):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


class EmailCode(Entity):
    __tablename__ = "email_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: Mapped[str]
    purpose: Mapped[EmailCodePurpose]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class SocialIdentity(Entity):
    """A user's account at an OpenID provider."""

    __tablename__ = "social_identities"
    __table_args__ = (UniqueConstraint("issuer", "subject"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    issuer: Mapped[str]
    subject: Mapped[str]


class SocialSignInCode(Entity):
    """Carries a finished social sign-in from the browser to the app. Redeeming deletes it."""

    __tablename__ = "social_sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code_hash: Mapped[str] = mapped_column(unique=True)
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
