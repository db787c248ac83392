from datetime import UTC, datetime

# A Monday, 10:00 in Madrid.
START_TIME = datetime(2027, 1, 11, 9, tzinfo=UTC)


class FixedClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time

    def set_time(self, time):
        self.time = time

    def advance_time(self, duration):
        self.time += duration
