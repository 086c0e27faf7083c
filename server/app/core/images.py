from io import BytesIO

from anyio import CapacityLimiter, to_thread
from PIL import Image

from app.core.errors import InvalidImageError

MAX_IMAGE_PIXELS = 50_000_000

# A small PNG can decode to 200 MB, so the number of parallel decodes bounds the memory.
decode_limiter = CapacityLimiter(2)


async def detect_image_format(content: bytes) -> str:
    """Returns "jpeg" or "png" if all of `content` decodes as one."""
    return await to_thread.run_sync(decode_image, content, limiter=decode_limiter)


def decode_image(content: bytes) -> str:
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise InvalidImageError(f"file exceeds max_image_pixels={MAX_IMAGE_PIXELS}")
            # Decodes a JPEG at one eighth of its size, which still reads every block.
            image.draft(None, (1, 1))
            image.load()
            return "png" if image.format == "PNG" else "jpeg"
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError("file is not a complete JPEG or PNG image") from error
