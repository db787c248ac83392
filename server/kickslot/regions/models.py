from sqlalchemy.orm import Mapped

from kickslot.core.database import Entity


class Region(Entity):
    __tablename__ = "regions"

    name: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_km: Mapped[float]
    currency: Mapped[str]
    time_zone: Mapped[str]
