from uuid import UUID

from kickslot.core.errors import InvalidFieldError
from kickslot.core.runtime import Transaction
from kickslot.media.models import Image
from kickslot.media.renditions import Renditions
from kickslot.media.schemas import ImageResponse, ImageSize


def store_image(transaction: Transaction, uploader_id: UUID, renditions: Renditions) -> Image:
    image = Image(
        created_at=transaction.now,
        uploader_id=uploader_id,
        list_content=renditions.list_content,
        detail_content=renditions.detail_content,
    )
    transaction.session.add(image)
    transaction.session.flush()
    return image


def require_own_image(transaction: Transaction, user_id: UUID, image_id: UUID, field: str) -> None:
    """Reject the input named `field` unless `user_id` uploaded `image_id`.

    The lock stops the purge from deleting the image before its reference is committed.
    """
    image = transaction.session.get(
        Image, image_id, with_for_update={"read": True, "key_share": True}
    )
    if image is None or image.uploader_id != user_id:
        raise InvalidFieldError(field, "Upload that photo again.")


def build_image_response(image_id: UUID) -> ImageResponse:
    path = f"/images/{image_id}"
    return ImageResponse(
        id=image_id, listUrl=f"{path}/{ImageSize.LIST}", detailUrl=f"{path}/{ImageSize.DETAIL}"
    )


def build_optional_image_response(image_id: UUID | None) -> ImageResponse | None:
    return build_image_response(image_id) if image_id else None
