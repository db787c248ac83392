from datetime import timedelta
from uuid import UUID

import pytest

from kickslot.accounts.models import User
from kickslot.media.models import Image
from kickslot.media.service import require_own_image
from kickslot.media.tasks import UPLOAD_GRACE_PERIOD, purge_unreferenced_images
from tests.support.client import read_json
from tests.support.venues import upload_photo


@pytest.fixture
def purge_after(runtime, clock):
    def purge_after(delay=UPLOAD_GRACE_PERIOD + timedelta(seconds=1)):
        with runtime.begin_read() as transaction:
            clock.set_time(transaction.now + delay)
        purge_unreferenced_images(runtime)

    return purge_after


def get_download_status(client, image_id):
    return client.get(f"/images/{image_id}/list").status_code


def test_unused_upload_is_purged(owner, purge_after):
    image_id = upload_photo(owner)

    purge_after()

    assert get_download_status(owner, image_id) == 404


def test_recent_upload_is_kept(owner, purge_after):
    image_id = upload_photo(owner)

    purge_after(timedelta(hours=23))

    assert get_download_status(owner, image_id) == 200


def test_only_removed_field_photo_is_purged(owner, field, purge_after):
    image_ids = [upload_photo(owner), upload_photo(owner)]
    for image_id in image_ids:
        read_json(owner.put(f"/owner/fields/{field.id}/photos/{image_id}"))
    read_json(owner.delete(f"/owner/fields/{field.id}/photos/{image_ids[0]}"))

    purge_after()

    assert [get_download_status(owner, image_id) for image_id in image_ids] == [404, 200]


def test_image_with_foreign_key_is_kept(runtime, player, purge_after):
    image_id = upload_photo(player)
    with runtime.begin_transaction() as transaction:
        image = transaction.session.get_one(Image, UUID(image_id))
        transaction.session.get_one(User, image.uploader_id).photo_id = image.id

    purge_after()

    assert get_download_status(player, image_id) == 200


def test_image_being_attached_is_kept(runtime, owner, field, purge_after):
    image_id = upload_photo(owner)

    with runtime.begin_transaction() as transaction:
        require_own_image(transaction, field.complex.owner_id, UUID(image_id), "photoId")
        purge_after()

    assert get_download_status(owner, image_id) == 200
