"""Generates sample files and uploads them."""

import wave
from io import BytesIO
from uuid import UUID

from PIL import Image
from pillow_heif import register_heif_opener
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject

from branchlight.attachments.model_input import load_part, plan_attachments
from branchlight.attachments.models import AttachmentRow
from test.support.catalog import CATALOG_WITH_LOCAL_PROVIDER

register_heif_opener()


async def post_file(client, name, data, **fields):
    return await client.post("/attachments", files={"file": (name, data)}, data=fields)


async def upload_file(client, name="notes.txt", data=b"Some notes", **fields):
    return (await post_file(client, name, data, **fields)).raise_for_status().json()


async def load_model_part(context, attachment, *, model_id="gemini-helium"):
    """Return what `model_id` receives for an uploaded attachment."""
    async with context.session_factory() as session:
        row = await session.get(AttachmentRow, UUID(attachment["id"]))
    catalog = CATALOG_WITH_LOCAL_PROVIDER
    plans = plan_attachments([row], catalog=catalog, model=catalog.find_model(model_id))
    return await load_part(context.services.attachment_storage, plans[row.id])


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_file(image_format="PNG", *, size=(64, 48)):
    return encode_image(Image.new("RGB", size, "teal"), image_format)


def create_pdf_file(page_texts, *, password=None):
    writer = PdfWriter()
    for text in page_texts:
        content = DecodedStreamObject()
        content.set_data(f"BT /Helvetica 12 Tf 72 720 Td ({text}) Tj ET".encode())
        writer.add_blank_page(612, 792).replace_contents(content)
    if password:
        writer.encrypt(password, algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_wav_file(*, duration_seconds):
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 1, 8_000, 0, "NONE", ""))
        writer.writeframes(bytes(8_000 * duration_seconds))
    return output.getvalue()
