from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import DevClock
from dev.inbox import Inbox
from dev.processor.gateway import FakeGateway
from kickslot.core.database import create_database_engine
from kickslot.core.runtime import Adapters
from kickslot.core.settings import Settings


@dataclass(frozen=True)
class DevAdapters:
    clock: DevClock
    gateway: FakeGateway
    inbox: Inbox

    def build_adapters(self) -> Adapters:
        return Adapters(self.clock, self.gateway, email_sender=self.inbox, push_sender=self.inbox)


def create_dev_adapters(settings: Settings) -> DevAdapters:
    engine = create_database_engine(settings.database_url, pool_size=3)
    return DevAdapters(DevClock(engine), FakeGateway(engine, settings.public_url), Inbox(engine))


async def get_stand_ins(request: Request) -> DevAdapters:
    stand_ins: DevAdapters = request.app.state.stand_ins
    return stand_ins


StandIns = Annotated[DevAdapters, Depends(get_stand_ins)]
