import gzip
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import docx
import pytest

from branchlight.attachments.limits import MAX_EXPANDED_BYTES, MAX_PDF_PAGE_COUNT
from branchlight.attachments.parsing.formats import parse_file
from branchlight.providers.gateway import AudioPart, PdfPart, TextPart
from test.support.attachments import (
    create_image_file,
    create_pdf_file,
    create_wav_file,
    load_model_part,
    post_file,
    upload_file,
)

FRENCH_CSV = "nom;ville;prix\r\nHélène;Besançon;3,50 €\r\nFrançois;Orléans;très élevé\r\n"


def create_word_file():
    document = docx.Document()
    document.add_heading("Budget", level=1)
    document.add_picture(BytesIO(create_image_file()))
    name_cell, price_cell = document.add_table(rows=1, cols=2).rows[0].cells
    name_cell.text, price_cell.text = "Café", "12"
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def create_overexpanding_word_file():
    output = BytesIO(create_word_file())
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("word/footnotes.xml", b" " * 2 * MAX_EXPANDED_BYTES)
    return output.getvalue()


@pytest.mark.parametrize(
    ("encoding", "text"),
    [
        ("utf-8", FRENCH_CSV),
        ("utf-8-sig", FRENCH_CSV),
        ("utf-16", FRENCH_CSV),
        ("utf-16-le", FRENCH_CSV),
        ("utf-16-be", FRENCH_CSV),
        ("cp1252", FRENCH_CSV),
        ("cp1252", "She said “yes” – it’s £5."),
        ("cp1250", "imię,miasto\nŁukasz,Łódź\n"),
        ("cp1251", "имя,город\nИван,Москва\n"),
        ("cp932", "名前,都市\n田中,東京です\n"),
        ("cp936", "姓名,城市\n张三,北京\n李四,上海\n"),
        pytest.param("utf-8", "id,name\n" * 50_000 + "1,Zoë", id="late-non-ascii"),
    ],
)
async def test_model_receives_the_decoded_text(api_client, context, encoding, text):
    attachment = await upload_file(api_client, "data.csv", text.encode(encoding))

    part = await load_model_part(context, attachment)

    assert part == TextPart(f'<file name="data.csv">\n{text}\n</file>')


async def test_model_receives_a_word_file_with_its_structure(api_client, context):
    attachment = await upload_file(api_client, "budget.docx", create_word_file())

    part = await load_model_part(context, attachment)

    assert "<h1>Budget</h1><table><tr><td><p>Café</p></td><td><p>12</p></td>" in part.text


async def test_model_receives_a_pdf_unchanged(api_client, context):
    data = create_pdf_file(["Plan"])
    attachment = await upload_file(api_client, "plan.pdf", data)

    assert await load_model_part(context, attachment) == PdfPart("plan.pdf", data)


async def test_text_only_model_receives_the_text_of_a_pdf(api_client, context):
    attachment = await upload_file(api_client, "plan.pdf", create_pdf_file(["Goal", "", "Risks"]))

    part = await load_model_part(context, attachment, model_id="local-model")

    assert "[Page 1]\nGoal\n\n[Page 2]\n[No readable text]\n\n[Page 3]\nRisks" in part.text


def test_scanned_pdf_has_no_text():
    assert parse_file(create_image_file("PDF"), file_name="scan.pdf").utf8_text is None


async def test_model_receives_a_voice_clip_unchanged(api_client, context):
    data = create_wav_file(duration_seconds=2)
    attachment = await upload_file(api_client, "memo.wav", data)

    assert await load_model_part(context, attachment) == AudioPart("audio/wav", data)


async def test_type_comes_from_the_content_and_not_the_name(api_client):
    attachment = await upload_file(api_client, "photo.png", create_pdf_file(["Plan"]))

    assert attachment["mime"] == "application/pdf"


@pytest.mark.parametrize(
    ("name", "create_file", "expected_code"),
    [
        ("empty.txt", lambda: b"", "attachment_empty"),
        ("archive.gz", lambda: gzip.compress(b"notes"), "attachment_unsupported"),
        ("truncated.pdf", lambda: create_pdf_file(["Plan"])[:60], "attachment_unreadable"),
        ("truncated.jpg", lambda: create_image_file("JPEG")[:-20], "attachment_unreadable"),
        ("silent.wav", lambda: create_wav_file(duration_seconds=0), "attachment_unreadable"),
        ("secret.pdf", lambda: create_pdf_file(["Plan"], password="x"), "attachment_encrypted"),
        (
            "long.pdf",
            lambda: create_pdf_file([""] * (MAX_PDF_PAGE_COUNT + 1)),
            "attachment_over_limit",
        ),
        ("expanding.docx", create_overexpanding_word_file, "attachment_over_limit"),
    ],
)
async def test_refused_file_is_not_stored(api_client, services, name, create_file, expected_code):
    response = await post_file(api_client, name, create_file())

    assert response.json()["code"] == expected_code
    assert not services.attachment_storage.objects
