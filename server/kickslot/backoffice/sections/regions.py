from typing import Annotated
from uuid import UUID

from iso4217 import Currency
from pydantic import BeforeValidator, Field, field_validator
from sqlalchemy import exists, func, select

from kickslot.backoffice.models import AuditTarget
from kickslot.backoffice.routing import (
    Outcome,
    RequestContext,
    Section,
    TemplateContext,
    handle_action,
    handle_page,
)
from kickslot.core.errors import InvalidFieldError
from kickslot.core.pagination import collate_name
from kickslot.core.schemas import Latitude, Longitude, RequestModel
from kickslot.owner_venues.time_zones import list_time_zone_names
from kickslot.regions.models import Region
from kickslot.venues.models import Complex

# Codes without an exponent are metals and units of account.
CURRENCY_NAMES = {
    currency.code: currency.currency_name for currency in Currency if currency.exponent is not None
}


def normalize_decimal(value: object) -> object:
    return value.strip().replace(",", ".").replace("−", "-") if isinstance(value, str) else value


class RegionForm(RequestModel):
    name: str = Field(min_length=2, max_length=60)
    city: str = Field(min_length=2, max_length=60)
    lat: Annotated[Latitude, BeforeValidator(normalize_decimal)]
    lng: Annotated[Longitude, BeforeValidator(normalize_decimal)]
    radius_km: Annotated[float, Field(gt=0, le=100), BeforeValidator(normalize_decimal)]
    currency: str
    time_zone: str

    @field_validator("currency")
    @classmethod
    def normalize_currency(cls, currency: str) -> str:
        if currency.upper() not in CURRENCY_NAMES:
            raise ValueError("Enter a three-letter currency code, like EUR.")
        return currency.upper()

    @field_validator("time_zone")
    @classmethod
    def normalize_time_zone(cls, time_zone: str) -> str:
        names = {name.lower(): name for name in list_time_zone_names()}
        if name := names.get(time_zone.lower().replace(" ", "_")):
            return name
        raise ValueError("Choose a time zone from the list, like Europe/Madrid.")


def list_regions(context: RequestContext) -> list[Region]:
    statement = select(Region).order_by(collate_name(Region.city), collate_name(Region.name))
    return list(context.session.scalars(statement))


def save_region(context: RequestContext, region: Region) -> None:
    """A city's regions have distinct names, so a repeated request creates no duplicate."""
    session, form = context.session, context.parse_values(RegionForm)
    context.transaction.acquire_lock("region-names")
    is_taken = exists().where(
        func.lower(Region.city) == func.lower(form.city),
        func.lower(Region.name) == func.lower(form.name),
        Region.id.is_distinct_from(region.id),
    )
    if session.scalar(select(is_taken)):
        raise InvalidFieldError("name", f"{form.city} already has a region with this name.")
    has_complex = exists().where(Complex.region_id == region.id)
    if form.currency != region.currency and session.scalar(select(has_complex)):
        message = f"Complexes here already charge in {region.currency}, so it can't change."
        raise InvalidFieldError("currency", message)
    for column, value in form:
        setattr(region, column, value)
    session.add(region)
    session.flush()


class RegionSection(Section):
    menu_label = "Regions"
    icon = "fa-solid fa-location-dot"
    path = "/regions"

    @handle_page("", "regions.html")
    def index(self, context: RequestContext) -> TemplateContext:
        counts = select(Complex.region_id, func.count()).group_by(Complex.region_id)
        return {
            "regions": list_regions(context),
            "complex_counts": dict(context.session.execute(counts).all()),
            "currency_names": CURRENCY_NAMES,
            "time_zones": list_time_zone_names(),
        }

    @handle_action("/create")
    def create_region(self, context: RequestContext) -> Outcome:
        region = Region(created_at=context.transaction.now)
        save_region(context, region)
        return Outcome("Region created", AuditTarget.REGION, region.id)

    @handle_action("/{region_id:uuid}/edit")
    def edit_region(self, context: RequestContext, region_id: UUID) -> Outcome:
        save_region(context, context.get_entity(Region, region_id))
        return Outcome("Region edited", AuditTarget.REGION, region_id)
