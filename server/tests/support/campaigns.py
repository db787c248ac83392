from dev import factories
from kickslot.media.models import Image
from tests.support.client import read_json


def add_image(runtime, client):
    values = {"uploader_id": client.user.id, "list_content": b"", "detail_content": b""}
    with runtime.begin_transaction() as transaction:
        return str(factories.add_entity(transaction, Image, values).id)


def build_campaign_request(runtime, owner, field, **values):
    """The campaign runs in the field's region, from the day of START_TIME for a week."""
    return {
        "imageId": add_image(runtime, owner),
        "headline": "Winter nights",
        "target": {"kind": "field", "id": str(field.id)},
        "regionIds": [str(field.complex.region_id)],
        "startDate": "2027-01-11",
        "endDate": "2027-01-17",
    } | values


def create_campaign(runtime, owner, field, **values):
    request = build_campaign_request(runtime, owner, field, **values)
    return read_json(owner.post("/owner/campaigns", request))


def list_campaigns(owner):
    return read_json(owner.get("/owner/campaigns"))["items"]


def set_status(owner, campaign, status):
    return owner.put(f"/owner/campaigns/{campaign['id']}/status", {"status": status})


def list_headlines(player):
    return [banner["headline"] for banner in read_json(player.get("/home"))["banners"]]


def record_event(player, campaign, kind):
    return player.post(f"/banners/{campaign['id']}/events", {"kind": kind})
