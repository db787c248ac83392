from dataclasses import dataclass
from typing import BinaryIO


@dataclass(frozen=True)
class Renditions:
    list_content: bytes
    detail_content: bytes


def create_renditions(file: BinaryIO) -> Renditions:
    # Pillow and libheif take 7 MB, which a process that receives no upload need not load.
    from kickslot.media.codec import transcode_image

    return Renditions(*transcode_image(file))
