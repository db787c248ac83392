"""Relays events from Redis pub/sub to this process's sockets."""

import asyncio
import json
import logging
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from kickslot.accounts.authentication import Caller
from kickslot.core.settings import Settings
from kickslot.realtime.service import get_redis_channel

MAX_QUEUED_EVENTS = 1000
RECONNECT_DELAY_SECONDS = 1
# Tells the app that it may have missed events, and must refetch.
RESYNC_EVENT = {"type": "resync", "data": None}

logger = logging.getLogger(__name__)

Event = dict[str, Any]


@dataclass(eq=False)
class Connection:
    caller: Caller
    id: UUID = field(default_factory=uuid4)
    channels: set[str] = field(default_factory=set)
    # An idle `asyncio.Queue` takes four times the memory of these two.
    queued_events: list[Event] = field(default_factory=list)
    has_events: asyncio.Event = field(default_factory=asyncio.Event)

    def send_event(self, event: Event) -> None:
        """A client that does not keep up gets one resync event in place of its backlog."""
        if len(self.queued_events) >= MAX_QUEUED_EVENTS:
            self.queued_events = [RESYNC_EVENT]
        self.queued_events.append(event)
        self.has_events.set()

    async def take_event(self) -> Event:
        if not self.queued_events:
            self.has_events.clear()
            await self.has_events.wait()
        return self.queued_events.pop(0)


class Hub:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.connections_by_channel: defaultdict[str, set[Connection]] = defaultdict(set)

    def subscribe(self, connection: Connection, channel: str) -> None:
        connection.channels.add(channel)
        self.connections_by_channel[channel].add(connection)

    def unsubscribe(self, connection: Connection, channel: str) -> None:
        connection.channels.discard(channel)
        self.connections_by_channel[channel].discard(connection)
        if not self.connections_by_channel[channel]:
            del self.connections_by_channel[channel]

    def remove_connection(self, connection: Connection) -> None:
        for channel in list(connection.channels):
            self.unsubscribe(connection, channel)

    def broadcast_event(self, channels: list[str], event: Event) -> None:
        subscriber_sets = (self.connections_by_channel.get(channel, ()) for channel in channels)
        for connection in set[Connection]().union(*subscriber_sets):
            connection.send_event(event)

    async def relay_until_disconnected(self) -> None:
        # No retries in the client: a silent reconnection would hide the gap from the apps.
        client = Redis.from_url(
            self.settings.redis_url,
            retry=Retry(NoBackoff(), retries=0),
            socket_keepalive=True,
            socket_timeout=None,
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(get_redis_channel(self.settings))
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    self.broadcast_event(list(self.connections_by_channel), RESYNC_EVENT)
                elif message["type"] == "message":
                    self.broadcast_event(**json.loads(message["data"]))

    async def relay_events(self) -> None:
        while True:
            try:
                await self.relay_until_disconnected()
            except RedisError as error:
                logger.warning("event subscription lost: error=%r", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
