from math import cos, radians

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, and_, func

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = 111.0

Degrees = SQLColumnExpression[float]


def build_distance_km(
    lat_column: Degrees, lng_column: Degrees, lat: float | Degrees, lng: float | Degrees
) -> ColumnElement[float]:
    """Return the haversine distance as a SQL expression."""
    lat_sine = func.sind((lat_column - lat) * 0.5)
    lng_sine = func.sind((lng_column - lng) * 0.5)
    haversine = func.power(lat_sine, 2) + (
        func.cosd(lat_column) * func.cosd(lat) * func.power(lng_sine, 2)
    )
    return func.asin(func.least(1, func.sqrt(haversine)), type_=Float) * (2 * EARTH_RADIUS_KM)


def build_bounding_box(
    lat_column: Degrees, lng_column: Degrees, lat: float, lng: float, radius_km: float
) -> ColumnElement[bool]:
    """Return an indexable condition that holds for every point within `radius_km`."""
    lat_delta = radius_km / KM_PER_DEGREE
    is_in_lat_range = lat_column.between(lat - lat_delta, lat + lat_delta)
    lng_delta = lat_delta / cos(radians(min(abs(lat) + lat_delta, 89.99)))
    if abs(lng) + lng_delta > 180:
        return is_in_lat_range
    return and_(is_in_lat_range, lng_column.between(lng - lng_delta, lng + lng_delta))
