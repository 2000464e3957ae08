import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from test.support.attachments import (
    create_image_file,
    encode_image,
    load_model_part,
    post_file,
    upload_file,
)

ROTATE_CLOCKWISE = 6
RED = (255, 0, 0)


@pytest.fixture
def receive_image(api_client, context):
    """Upload a file, and return the image that a model receives."""

    async def upload_and_load(data):
        part = await load_model_part(context, await upload_file(api_client, "photo", data))
        return Image.open(BytesIO(part.data))

    return upload_and_load


def create_camera_file(image_format):
    """Return a located photo that is stored on its side. When upright, its top half is red."""
    image = Image.new("RGB", (128, 64), "blue")
    image.paste(RED, (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return encode_image(image, image_format, exif=exif.tobytes(), xmp=b"<City>London</City>")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
async def test_photo_is_upright(receive_image, image_format):
    image = await receive_image(create_camera_file(image_format))

    assert image.size == (64, 128)
    assert image.getpixel((56, 8)) == pytest.approx(RED, abs=16)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
async def test_location_is_removed(receive_image, image_format):
    image = await receive_image(create_camera_file(image_format))

    assert not image.getexif()
    assert "xmp" not in image.info


async def test_heic_becomes_a_jpeg(api_client):
    attachment = await upload_file(api_client, "IMG_0001.HEIC", create_image_file("HEIF"))

    assert (attachment["mime"], attachment["fileName"]) == ("image/jpeg", "IMG_0001.jpg")


async def test_48_megapixel_photo_is_downscaled(receive_image):
    image = await receive_image(create_image_file("JPEG", size=(8_000, 6_000)))

    assert (image.format, image.size) == ("JPEG", (2_000, 1_500))


async def test_screenshot_stays_lossless(receive_image):
    screenshot = Image.linear_gradient("L").convert("RGB")

    image = await receive_image(encode_image(screenshot, "PNG"))

    assert image.tobytes() == screenshot.tobytes()


async def test_large_transparent_png_becomes_a_jpeg_on_white(receive_image):
    noise = Image.frombytes("RGBA", (1_000, 1_000), random.Random(1).randbytes(4_000_000))
    noise.paste((0, 0, 0, 0), (0, 0, 64, 64))

    image = await receive_image(encode_image(noise, "PNG"))

    assert (image.format, image.getpixel((8, 8))) == ("JPEG", (255, 255, 255))


async def test_16_bit_image_keeps_its_brightness(receive_image):
    image = await receive_image(encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("edge", [9_000, 15_000])
async def test_image_past_the_pixel_limit_is_refused(api_client, edge):
    data = encode_image(Image.new("1", (edge, edge)), "PNG")

    response = await post_file(api_client, "huge.png", data)

    assert response.json()["code"] == "attachment_over_limit"
