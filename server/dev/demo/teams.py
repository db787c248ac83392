"""Finds the demo teams."""

from sqlalchemy import select

from kickslot.core.runtime import Transaction
from kickslot.teams.models import Team


def get_team(transaction: Transaction, name: str) -> Team:
    return transaction.session.scalars(select(Team).where(Team.name == name)).one()
