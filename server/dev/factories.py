"""Rows for the demo data, the end-to-end flows and the server's tests."""

from datetime import datetime, timedelta
from typing import Any, TypeVar
from uuid import NAMESPACE_URL, uuid4, uuid5

from sqlalchemy.dialects.postgresql import insert

from kickslot.accounts.models import AuthSession, User
from kickslot.accounts.sessions import encode_token
from kickslot.core.database import Entity
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.venues.models import Complex, Field, Surface
from kickslot.venues.slots import OpeningPeriod

E = TypeVar("E", bound=Entity)
Values = dict[str, Any]


def add_entity(transaction: Transaction, model: type[E], values: Values) -> E:
    entity = model(**{"created_at": transaction.now, **values})
    transaction.session.add(entity)
    transaction.session.flush()
    return entity


def build_opening_hours(open_hour: int, close_hour: int) -> list[OpeningPeriod]:
    return [
        {"weekday": weekday, "open_hour": open_hour, "close_hour": close_hour}
        for weekday in range(1, 8)
    ]


def add_region(transaction: Transaction, **values: object) -> Region:
    defaults = {
        "name": "Madrid North",
        "city": "Madrid",
        "lat": 40.46,
        "lng": -3.69,
        "radius_km": 10,
        "currency": "EUR",
        "time_zone": "Europe/Madrid",
    }
    return add_entity(transaction, Region, defaults | values)


def add_user(transaction: Transaction, region: Region, **values: object) -> User:
    username = values.get("username") or f"user_{uuid4().hex[:12]}"
    defaults = {
        "email": f"{username}@kickslot.test",
        "username": username,
        "nickname": "Dani",
        "region_id": region.id,
        "onboarded_at": transaction.now,
    }
    return add_entity(transaction, User, defaults | values)


def add_complex(transaction: Transaction, owner: User, region: Region, **values: object) -> Complex:
    defaults = {
        "owner_id": owner.id,
        "region_id": region.id,
        "name": "Arena Chamartín",
        "address": "Calle de Mateo Inurria 12, Madrid",
        "phone": "+34 910 000 000",
        "lat": region.lat,
        "lng": region.lng,
        "time_zone": region.time_zone,
        "currency": region.currency,
        "opening_hours": build_opening_hours(8, 24),
        "deposit_pct": 30,
        "payout_account_id": f"account_{uuid4().hex}",
        "payout_verified_at": transaction.now,
        "published_at": transaction.now,
    }
    return add_entity(transaction, Complex, defaults | values)


def add_field(transaction: Transaction, complex_: Complex, **values: object) -> Field:
    defaults = {
        "complex": complex_,
        "name": "Field 1",
        "surface": Surface.ARTIFICIAL,
        "format": 7,
        "base_price": 10000,
    }
    return add_entity(transaction, Field, defaults | values)


def issue_fixed_token(transaction: Transaction, user: User) -> str:
    """Return the same token for the same email, restoring its session if it was revoked."""
    session_id = uuid5(NAMESPACE_URL, f"mailto:{user.email}")
    expires_at: datetime = transaction.now + timedelta(days=3650)
    transaction.session.execute(
        insert(AuthSession)
        .values(id=session_id, created_at=transaction.now, user_id=user.id, expires_at=expires_at)
        .on_conflict_do_nothing()
    )
    return encode_token(transaction.settings, session_id)
