"""Which sockets have a chat open. It is in PostgreSQL, so every API process sees it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from kickslot.chat.conversations import get_subject, lock_conversation
from kickslot.chat.models import ChatPresence
from kickslot.core.runtime import Runtime, Transaction

# The app's heartbeat renews a presence every 20 seconds.
PRESENCE_LIFETIME = timedelta(seconds=50)


def add_presence(
    runtime: Runtime, connection_id: UUID, user_id: UUID, conversation_id: UUID
) -> int:
    """Return the conversation's last sequence. Raises `NotFoundError` for a non-member."""
    with runtime.begin_transaction() as transaction:
        subject = get_subject(transaction, user_id, conversation_id)
        conversation = lock_conversation(transaction, subject)
        expires_at = transaction.now + PRESENCE_LIFETIME
        transaction.session.execute(
            insert(ChatPresence)
            .values(
                created_at=transaction.now,
                connection_id=connection_id,
                conversation_id=conversation_id,
                user_id=user_id,
                expires_at=expires_at,
            )
            .on_conflict_do_update(
                index_elements=["connection_id", "conversation_id"], set_={"expires_at": expires_at}
            )
        )
        return conversation.last_sequence


def renew_presences(runtime: Runtime, connection_id: UUID) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(ChatPresence)
            .filter_by(connection_id=connection_id)
            .values(expires_at=transaction.now + PRESENCE_LIFETIME)
        )


def remove_presences(runtime: Runtime, connection_id: UUID, conversation_ids: list[UUID]) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            delete(ChatPresence).where(
                ChatPresence.connection_id == connection_id,
                ChatPresence.conversation_id.in_(conversation_ids),
            )
        )


def list_present_user_ids(transaction: Transaction, conversation_id: UUID) -> set[UUID]:
    statement = select(ChatPresence.user_id).where(
        ChatPresence.conversation_id == conversation_id, ChatPresence.expires_at > transaction.now
    )
    return set(transaction.session.scalars(statement))
