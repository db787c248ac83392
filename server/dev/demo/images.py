from functools import cache
from pathlib import Path
from uuid import UUID

from kickslot.core.runtime import Transaction
from kickslot.media.renditions import Renditions, create_renditions
from kickslot.media.service import store_image

ILLUSTRATION_DIRECTORY = Path(__file__).parents[3] / "assets" / "illustrations"
ILLUSTRATION_NAMES = ("night", "day", "dusk")


@cache
def load_illustration(name: str) -> Renditions:
    with (ILLUSTRATION_DIRECTORY / f"pitch-{name}.jpg").open("rb") as file:
        return create_renditions(file)


def add_illustration(transaction: Transaction, uploader_id: UUID, name: str) -> UUID:
    return store_image(transaction, uploader_id, load_illustration(name)).id
