"""Finds the rows of earlier demo steps."""

from sqlalchemy import select

from kickslot.accounts.models import Role, User
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.teams.models import Team
from kickslot.venues.models import Complex, Field


def get_region(transaction: Transaction, name: str) -> Region:
    return transaction.session.scalars(select(Region).where(Region.name == name)).one()


def get_user(transaction: Transaction, username: str) -> User:
    return transaction.session.scalars(select(User).where(User.username == username)).one()


def get_team(transaction: Transaction, name: str) -> Team:
    return transaction.session.scalars(select(Team).where(Team.name == name)).one()


def list_players(transaction: Transaction, region: Region) -> list[User]:
    statement = select(User).where(User.region_id == region.id, User.role == Role.PLAYER)
    return list(transaction.session.scalars(statement.order_by(User.username)))


def list_fields(transaction: Transaction, region: Region) -> list[Field]:
    statement = select(Field).join(Complex).where(Complex.region_id == region.id)
    return list(transaction.session.scalars(statement.order_by(Complex.name, Field.name)))
