"""Search and the grid skip FastAPI's validation, so these tests apply their response models."""

from uuid import uuid4

import pytest
from pydantic import TypeAdapter

from kickslot.availability.schemas import FieldSearchResult, GridResponse
from kickslot.core.pagination import Page
from tests.support.client import read_json


@pytest.mark.parametrize(
    ("path", "model"), [("/fields", Page[FieldSearchResult]), ("/fields/{id}/slots", GridResponse)]
)
def test_response_conforms_to_its_model(player, create_field, path, model):
    field = create_field(
        {"amenities": ["parking"]}, photo_ids=[uuid4()], rating_total=9, rating_count=2
    )
    adapter = TypeAdapter(model)

    body = read_json(player.get(path.format(id=field.id)))

    assert adapter.dump_python(adapter.validate_python(body), mode="json", by_alias=True) == body
