from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from limits import RateLimitItemPerHour
from sqlalchemy import select

from kickslot.accounts.authentication import CurrentUser
from kickslot.core.body_limit import IMAGE_SIZE_MESSAGE, IMAGE_UPLOAD_PATH, MAX_IMAGE_BYTES
from kickslot.core.errors import PayloadTooLargeError, require_found
from kickslot.core.rate_limits import enforce_rate_limit
from kickslot.core.runtime import AppRuntime
from kickslot.media.models import Image
from kickslot.media.renditions import create_renditions
from kickslot.media.schemas import ImageResponse, ImageSize
from kickslot.media.service import build_image_response, store_image

UPLOAD_LIMIT = RateLimitItemPerHour(120)

router = APIRouter()


@router.post(IMAGE_UPLOAD_PATH, status_code=201)
def upload_image(file: UploadFile, user: CurrentUser, runtime: AppRuntime) -> ImageResponse:
    # The body limit leaves room for the multipart headers, so it passes a slightly larger file.
    if file.size and file.size > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError("too_large", IMAGE_SIZE_MESSAGE)
    message = "You can upload 120 photos an hour. Try again later."
    enforce_rate_limit(runtime, UPLOAD_LIMIT, f"uploads:{user.id}", message)
    renditions = create_renditions(file.file)
    with runtime.begin_transaction() as transaction:
        return build_image_response(store_image(transaction, user.id, renditions).id)


@router.get("/images/{image_id}/{size}", include_in_schema=False)
def get_image(image_id: UUID, size: ImageSize, runtime: AppRuntime) -> Response:
    column = Image.list_content if size == ImageSize.LIST else Image.detail_content
    with runtime.begin_read() as transaction:
        content = transaction.session.scalar(select(column).where(Image.id == image_id))
    return Response(
        require_found(content, "image"),
        media_type="image/webp",
        headers={"Cache-Control": "public, max-age=604800, immutable"},
    )
