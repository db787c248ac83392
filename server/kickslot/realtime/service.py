"""Publishes socket events after commit. Events are hints: the app refetches after a gap."""

import logging
from collections.abc import Iterable
from uuid import UUID

from pydantic_core import to_json
from redis import RedisError

from kickslot.core.runtime import Runtime, Transaction
from kickslot.core.settings import Settings

SESSION_REVOKED_EVENT = "session.revoked"

logger = logging.getLogger(__name__)


def get_redis_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"


def get_user_channel(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_channel(session_id: UUID) -> str:
    return f"session:{session_id}"


def publish_event(
    transaction: Transaction, channels: Iterable[str], event_type: str, data: object = None
) -> None:
    """Send `{type, data}` once to each socket that subscribes to any of `channels`."""
    message = to_json(
        {"channels": list(channels), "event": {"type": event_type, "data": data}}, by_alias=True
    )

    def publish_message(runtime: Runtime) -> None:
        try:
            with runtime.redis_breaker.guard_call():
                runtime.redis.publish(get_redis_channel(runtime.settings), message)
        except RedisError as error:
            logger.warning("event not published: event_type=%s, error=%r", event_type, error)

    transaction.call_after_commit(publish_message)


def publish_change(transaction: Transaction, user_ids: Iterable[UUID | None], *tags: str) -> None:
    """Tell the apps of `user_ids` to refetch the operations that have these OpenAPI `tags`."""
    channels = {get_user_channel(user_id) for user_id in user_ids if user_id}
    if channels:
        publish_event(transaction, channels, "resources.changed", {"tags": tags})
