"""What a banner can open. Another kind of target is one more SELECT in `TARGETS`."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, union_all

from kickslot.campaigns.models import Campaign, CampaignTargetKind
from kickslot.campaigns.schemas import CampaignTargetResponse
from kickslot.core.runtime import Transaction
from kickslot.tournaments.models import IS_TOURNAMENT_LISTED, Tournament
from kickslot.venues.models import IS_FIELD_LISTED, Complex, Field

TARGETS = union_all(
    select(
        literal(CampaignTargetKind.FIELD.value).label("kind"),
        Field.id,
        Complex.owner_id,
        func.concat(Field.name, " · ", Complex.name).label("name"),
        func.concat("/fields/", Field.id).label("link"),
        IS_FIELD_LISTED.label("is_listed"),
    ).join(Complex),
    select(
        literal(CampaignTargetKind.TOURNAMENT.value),
        Tournament.id,
        Tournament.organiser_id,
        Tournament.name,
        func.concat("/tournaments/", Tournament.id),
        IS_TOURNAMENT_LISTED,
    ),
).subquery("targets")

IS_CAMPAIGN_TARGET = and_(
    TARGETS.c.kind == Campaign.target_kind, TARGETS.c.id == Campaign.target_id
)


def list_targets(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> list[CampaignTargetResponse]:
    statement = select(TARGETS).where(*conditions).order_by(TARGETS.c.kind, TARGETS.c.name)
    rows = transaction.session.execute(statement)
    return [CampaignTargetResponse.model_validate(row) for row in rows]


def map_targets_by_id(
    transaction: Transaction, campaigns: Iterable[Campaign]
) -> dict[UUID, CampaignTargetResponse]:
    target_ids = {campaign.target_id for campaign in campaigns}
    return {target.id: target for target in list_targets(transaction, TARGETS.c.id.in_(target_ids))}
