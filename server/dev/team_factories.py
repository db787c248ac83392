"""Teams for the demo data, the end-to-end flows and the server's tests."""

from collections.abc import Sequence
from datetime import timedelta

from dev.factories import add_entity, add_user
from kickslot.accounts.models import User
from kickslot.core.runtime import Transaction
from kickslot.regions.models import Region
from kickslot.teams.models import Team, TeamColor, TeamMembership

# Members joined this long ago, so that they are in the line-ups of past matches.
TEAM_AGE = timedelta(days=400)


def add_team(
    transaction: Transaction, region: Region, members: Sequence[User], **values: object
) -> Team:
    """The first of `members` is the captain. A team without members is a ghost team."""
    created_at = transaction.now - TEAM_AGE
    defaults = {
        "created_at": created_at,
        "name": "North Wolves",
        "color": TeamColor.BLUE,
        "region_id": region.id,
        "captain_id": members[0].id if members else None,
        "member_count": len(members),
        "is_ghost": not members,
    }
    team = add_entity(transaction, Team, defaults | values)
    transaction.session.add_all(
        TeamMembership(created_at=created_at, team_id=team.id, user_id=member.id)
        for member in members
    )
    transaction.session.flush()
    return team


def add_padded_team(
    transaction: Transaction, members: Sequence[User], member_count: int, **values: object
) -> Team:
    """Add a team of `members`, and of new players until it has `member_count`."""
    region = transaction.session.get_one(Region, members[0].region_id)
    new_members = [
        add_user(transaction, region, nickname=f"Player {index + 1}")
        for index in range(len(members), member_count)
    ]
    return add_team(transaction, region, [*members, *new_members], **values)
