from io import BytesIO

from PIL import Image

from tests.support.client import read_json

FIELD_REQUEST = {"name": "Rooftop", "surface": "natural", "format": 5, "basePrice": "45,50"}


def build_complex_request(region, **values):
    return {
        "name": "Campo Sur",
        "regionId": str(region.id),
        "address": "Calle del Sur 1",
        "phone": "+34 910 111 222",
        "location": {"lat": region.lat, "lng": region.lng},
        "amenities": ["parking"],
        "openingHours": [
            {"weekday": weekday, "openHour": 8, "closeHour": 24} for weekday in range(1, 8)
        ],
        "depositPct": 30,
    } | values


def create_draft_complex(owner, region, **values):
    return read_json(owner.post("/owner/complexes", build_complex_request(region, **values)))


def get_first_complex(owner):
    return read_json(owner.get("/owner/complexes"))["items"][0]


def build_png():
    content = BytesIO()
    Image.new("RGB", (8, 6)).save(content, "PNG")
    return content.getvalue()


def upload_photo(client):
    return read_json(client.request("POST", "/images", files={"file": build_png()}))["id"]
