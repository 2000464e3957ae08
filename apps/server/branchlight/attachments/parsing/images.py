"""Converts an image to an upright JPEG or PNG within providers' limits, without its metadata."""

from io import BytesIO
from math import ceil

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from branchlight.attachments.limits import MAX_IMAGE_EDGE, MAX_PIXEL_COUNT
from branchlight.attachments.parsing.parsed_file import FileRefusedError, ParsedFile
from branchlight.errors import ErrorCode

register_heif_opener()

_LOSSLESS_FORMATS = ["PNG", "GIF", "BMP", "TIFF"]
_FORMATS = ["JPEG", "HEIF", "AVIF", "WEBP", *_LOSSLESS_FORMATS]
_MAX_PNG_BYTES = 2 * 1024 * 1024
_JPEG_QUALITY = 85


def parse_image(data: bytes) -> ParsedFile:
    source = _open_image(data)
    # A profile describes the source's colour space, so it is wrong after a conversion from another.
    icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
    image = _convert_to_rgb(source)
    image.thumbnail((MAX_IMAGE_EDGE, MAX_IMAGE_EDGE))
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {}

    # PNG keeps a screenshot's text sharp, but is too large for a photo.
    if source.format in _LOSSLESS_FORMATS or image.mode == "RGBA":
        png_file = _encode_image(image, "PNG", icc_profile=icc_profile)
        if len(png_file.converted_data or b"") <= _MAX_PNG_BYTES:
            return png_file
    return _encode_image(
        _remove_transparency(image), "JPEG", icc_profile=icc_profile, quality=_JPEG_QUALITY
    )


def _open_image(data: bytes) -> Image.Image:
    """Read the header and check the pixel count, without decoding."""
    over_limit_error = FileRefusedError(
        ErrorCode.ATTACHMENT_OVER_LIMIT, f"The image exceeds {MAX_PIXEL_COUNT} pixels."
    )
    try:
        image = Image.open(BytesIO(data), formats=_FORMATS)
    except Image.DecompressionBombError:
        raise over_limit_error from None
    except UnidentifiedImageError:
        message = f"The image is not in one of the formats {', '.join(_FORMATS)}."
        raise FileRefusedError(ErrorCode.ATTACHMENT_UNSUPPORTED, message) from None
    scale = MAX_IMAGE_EDGE / max(image.size)
    image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise over_limit_error
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _remove_transparency(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def _encode_image(image: Image.Image, image_format: str, **options: object) -> ParsedFile:
    output = BytesIO()
    image.save(output, image_format, **options)
    return ParsedFile(
        mime=Image.MIME[image_format],
        converted_data=output.getvalue(),
        width=image.width,
        height=image.height,
    )
