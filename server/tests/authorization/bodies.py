"""Valid request bodies. "$name" is the scenario's id of that name."""

from tests.authorization.scenario import BLOCKED_SLOT_START, BOOKED_SLOT_START, FREE_SLOT_START
from tests.support.schedule import ONE_HOUR

SLOT = {"fieldId": "$field_id", "start": FREE_SLOT_START.isoformat()}
BLOCKED_SLOT = SLOT | {"start": BLOCKED_SLOT_START.isoformat()}
BOOKED_SLOT = SLOT | {"start": BOOKED_SLOT_START.isoformat()}
SLOT_RANGE = SLOT | {"end": (FREE_SLOT_START + ONE_HOUR).isoformat()}
SCORE = {"homeScore": 2, "awayScore": 1}
NAME = {"name": "New name"}
RESERVATION = {"customerName": "Ana", "idempotencyKey": "key", "periods": [SLOT_RANGE]}
CLOSURE = {
    "fieldIds": ["$field_id"],
    "startDate": "2027-01-14",
    "startHour": 10,
    "endDate": "2027-01-14",
    "endHour": 12,
}
ROUND = {"date": "2027-01-14", "startHour": 10, "fieldIds": ["$field_id"]}
COMPLEX = {
    "name": "Campo Este",
    "regionId": "$region_id",
    "address": "Calle del Sur 1",
    "phone": "+34 910 111 222",
    "location": {"lat": 40.46, "lng": -3.69},
    "amenities": [],
    "openingHours": [{"weekday": 6, "openHour": 8, "closeHour": 24}],
    "depositPct": 30,
}
CAMPAIGN = {
    "imageId": "$photo_id",
    "headline": "Winter nights",
    "target": {"kind": "field", "id": "$field_id"},
    "regionIds": ["$region_id"],
    "startDate": "2027-01-11",
    "endDate": "2027-01-17",
}
CHALLENGE = SLOT_RANGE | {"teamId": "$poster_team_id", "level": "pro", "ageMin": 20, "ageMax": 30}
ONBOARDING = {
    "username": "newcomer",
    "nickname": "Newcomer",
    "regionId": "$region_id",
    "acceptsTerms": True,
    "confirmsAge": True,
}
EMAIL = {"email": "someone@kickslot.test"}
