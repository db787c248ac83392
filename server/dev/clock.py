from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine, func, insert, select

from dev.models import ClockStep


class DevClock:
    """The system time plus an offset that all processes share."""

    def __init__(self, engine: Engine) -> None:
        self.engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    def get_time(self) -> datetime:
        with self.engine.connect() as connection:
            offset = connection.scalar(select(func.sum(ClockStep.duration)))
        return datetime.now(UTC) + (offset or timedelta())

    def advance_time(self, duration: timedelta) -> None:
        with self.engine.connect() as connection:
            connection.execute(insert(ClockStep).values(duration=duration))
