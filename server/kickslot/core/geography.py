from sqlalchemy import ColumnElement, Float, SQLColumnExpression, func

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
