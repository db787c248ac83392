"""The transactional outbox. Delivery is at least once, so every handler is idempotent."""

import logging
from collections import defaultdict
from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import delete, select, update

from kickslot.core.models import OutboxMessage
from kickslot.core.runtime import Runtime, Transaction

Payload = dict[str, Any]
MessageHandler = Callable[[Runtime, Payload], None]

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLINGS = 7

logger = logging.getLogger(__name__)
handlers_by_topic: defaultdict[str, list[MessageHandler]] = defaultdict(list)


def handle_topic(topic: str) -> Callable[[MessageHandler], MessageHandler]:
    """Register a function in a feature's `tasks.py` as a handler of `topic`."""

    def register_handler(handler: MessageHandler) -> MessageHandler:
        handlers_by_topic[topic].append(handler)
        return handler

    return register_handler


def add_outbox_message(transaction: Transaction, topic: str, **payload: object) -> None:
    message_id = uuid4()
    transaction.session.add(
        OutboxMessage(
            id=message_id,
            created_at=transaction.now,
            due_at=transaction.now,
            topic=topic,
            payload=to_jsonable_python(payload),
        )
    )
    transaction.call_after_commit(lambda runtime: runtime.enqueue_message(message_id))


def claim_message(runtime: Runtime, message_id: UUID | None) -> OutboxMessage | None:
    """Postpone a due message to its retry time, which hides it from other workers."""
    with runtime.begin_transaction() as transaction:
        statement = select(OutboxMessage).where(OutboxMessage.due_at <= transaction.now)
        if message_id:
            statement = statement.where(OutboxMessage.id == message_id)
        message = transaction.session.scalar(
            statement.order_by(OutboxMessage.due_at).limit(1).with_for_update(skip_locked=True)
        )
        if message:
            doubling_count = min(message.attempt_count, MAX_RETRY_DOUBLINGS)
            message.due_at = transaction.now + FIRST_RETRY_DELAY * 2**doubling_count
            message.attempt_count += 1
        return message


def call_handlers(runtime: Runtime, message: OutboxMessage) -> str | None:
    """Call every handler of the topic, also after one has failed. Return the last error."""
    last_error = None
    for handler in handlers_by_topic[message.topic]:
        try:
            handler(runtime, message.payload)
        except Exception as error:
            logger.exception("outbox handler failed: topic=%s, id=%s", message.topic, message.id)
            last_error = repr(error)
    return last_error


def process_message(runtime: Runtime, message_id: UUID | None = None) -> bool:
    """Process `message_id`, or the oldest due message. Return whether there was one."""
    message = claim_message(runtime, message_id)
    if message is None:
        return False
    is_message = OutboxMessage.id == message.id
    last_error = call_handlers(runtime, message)
    with runtime.begin_transaction() as transaction:
        if last_error:
            transaction.session.execute(
                update(OutboxMessage).where(is_message).values(last_error=last_error)
            )
        else:
            transaction.session.execute(delete(OutboxMessage).where(is_message))
    return True


def process_due_messages(runtime: Runtime) -> None:
    while process_message(runtime):
        pass
