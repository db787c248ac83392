"""Hiding what users have published. Hiding upholds the open reports about it."""

from uuid import UUID

from sqlalchemy import delete, func, update

from kickslot.accounts.models import User
from kickslot.campaigns.models import Campaign
from kickslot.chat.conversations import Subject, list_participant_ids
from kickslot.chat.models import ChatMessage, Conversation
from kickslot.chat.notifications import get_collapse_key
from kickslot.core.errors import require_found
from kickslot.core.runtime import Transaction
from kickslot.matches.models import Match
from kickslot.media.models import Image
from kickslot.moderation.reports import close_reports
from kickslot.notifications.models import Notification
from kickslot.realtime.service import publish_change
from kickslot.safety.models import ReportStatus
from kickslot.teams.events import publish_team_change
from kickslot.teams.models import Team
from kickslot.teams.service import lock_team
from kickslot.venues.models import Field


def set_hidden(
    transaction: Transaction, content: ChatMessage | Team | Campaign, is_hidden: bool
) -> None:
    content.hidden_at = (content.hidden_at or transaction.now) if is_hidden else None
    if is_hidden:
        close_reports(transaction, content.id, ReportStatus.UPHELD)


def get_message_subject(transaction: Transaction, message: ChatMessage) -> Subject:
    conversation = transaction.session.get_one(Conversation, message.conversation_id)
    if conversation.team_id:
        return transaction.session.get_one(Team, conversation.team_id)
    return transaction.session.get_one(Match, conversation.match_id)


def set_message_hidden(transaction: Transaction, message_id: UUID, is_hidden: bool) -> None:
    message = require_found(transaction.session.get(ChatMessage, message_id), "message")
    set_hidden(transaction, message, is_hidden)
    reader_ids = list_participant_ids(transaction, get_message_subject(transaction, message))
    if is_hidden:
        # A notification quotes the message that was stored at the same instant.
        transaction.session.execute(
            delete(Notification).where(
                Notification.user_id.in_(reader_ids),
                Notification.collapse_key == get_collapse_key(message.conversation_id),
                Notification.created_at == message.created_at,
            )
        )
    publish_change(transaction, reader_ids, "chatMessages", "chats", "notifications")


def set_team_hidden(transaction: Transaction, team_id: UUID, is_hidden: bool) -> None:
    team = lock_team(transaction, team_id)
    set_hidden(transaction, team, is_hidden)
    publish_team_change(transaction, team)


def set_campaign_hidden(transaction: Transaction, campaign_id: UUID, is_hidden: bool) -> None:
    campaign = require_found(transaction.session.get(Campaign, campaign_id), "campaign")
    set_hidden(transaction, campaign, is_hidden)
    publish_change(transaction, [campaign.owner_id], "campaigns")


def remove_image(transaction: Transaction, image_id: UUID) -> None:
    """Remove an image wherever it is used. A campaign needs its image, so it is deleted too."""
    session = transaction.session
    image = require_found(session.get(Image, image_id, with_for_update=True), "image")
    for model, column in ((User, User.photo_id), (Team, Team.crest_id)):
        statement = update(model).where(column == image_id).values({column: None})
        for target_id in session.scalars(statement.returning(model.id)).all():
            close_reports(transaction, target_id, ReportStatus.UPHELD)
    session.execute(
        update(Field)
        .where(func.array_position(Field.photo_ids, image_id).is_not(None))
        .values(photo_ids=func.array_remove(Field.photo_ids, image_id))
    )
    campaigns = delete(Campaign).where(Campaign.image_id == image_id)
    for campaign_id in session.scalars(campaigns.returning(Campaign.id)).all():
        close_reports(transaction, campaign_id, ReportStatus.UPHELD)
    tags = ("account", "teams", "complexes", "tournaments", "campaigns")
    publish_change(transaction, [image.uploader_id], *tags)
    session.delete(image)
