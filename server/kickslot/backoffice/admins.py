from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kickslot.accounts.models import Role, User
from kickslot.backoffice.models import AuditEntry, AuditTarget
from kickslot.teams.service import select_team_ids
from kickslot.venues.models import Complex


def grant_admin_role(session: Session, email: str, now: datetime) -> None:
    """Create or promote the account of the normalized `email`, and lift its suspension."""
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(created_at=now, email=email)
        session.add(user)
    elif session.scalar(
        select(exists().where(Complex.owner_id == user.id) | select_team_ids(user.id).exists())
    ):
        raise ValueError(
            f"an admin cannot own a complex or be in a team; use another address: email={email}"
        )
    user.role, user.suspended_at = Role.ADMIN, None
    session.flush()
    session.add(
        AuditEntry(
            created_at=now,
            summary="Made an admin",
            target_kind=AuditTarget.USER,
            target_id=user.id,
        )
    )
