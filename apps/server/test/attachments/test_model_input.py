from uuid import uuid4

import pytest

from branchlight.attachments.model_input import get_required_capabilities, plan_attachments
from branchlight.attachments.models import AttachmentKind, AttachmentRow
from branchlight.catalog.catalog import Capability
from test.support.catalog import CATALOG_WITH_LOCAL_PROVIDER


def build_row(kind, mime, *, size_bytes=1_000, **columns):
    return AttachmentRow(
        id=uuid4(), kind=kind, mime=mime, file_name="sample", size_bytes=size_bytes, **columns
    )


def build_photo():
    return build_row(AttachmentKind.IMAGE, "image/jpeg", width=280, height=280)


def build_voice_clip():
    return build_row(AttachmentKind.AUDIO, "audio/mp4", duration_seconds=10)


def build_text_file(*, text_size_bytes=3_000):
    return build_row(AttachmentKind.FILE, "text/plain", text_size_bytes=text_size_bytes)


def build_pdf(**columns):
    defaults = {"page_count": 1, "text_size_bytes": 3_000}
    return build_row(AttachmentKind.FILE, "application/pdf", **defaults | columns)


def list_plans(model_id, *attachments):
    catalog = CATALOG_WITH_LOCAL_PROVIDER
    plans = plan_attachments(attachments, catalog=catalog, model=catalog.find_model(model_id))
    return list(plans.values())


@pytest.mark.parametrize(
    ("attachment", "expected_token_count"),
    [
        (build_photo(), 100),
        (build_voice_clip(), 320),
        (build_text_file(), 1_000),
        (build_pdf(), 2_600),
    ],
)
def test_each_kind_has_a_token_estimate(attachment, expected_token_count):
    [plan] = list_plans("gemini-helium", attachment)

    assert plan.token_count == expected_token_count


@pytest.mark.parametrize(
    ("attachment", "expected_capabilities"),
    [
        (build_photo(), {Capability.VISION}),
        (build_pdf(text_size_bytes=None), {Capability.VISION}),
        (build_voice_clip(), {Capability.AUDIO}),
        (build_pdf(), set()),
    ],
)
def test_attachment_without_text_requires_a_capability(attachment, expected_capabilities):
    assert get_required_capabilities([attachment]) == expected_capabilities


@pytest.mark.parametrize(
    ("model_id", "pdf"),
    [
        pytest.param("gpt-6.2-sol", build_pdf(page_count=101), id="page_limit"),
        pytest.param("claude-haiku-5-5", build_pdf(page_count=80), id="context_window"),
    ],
)
def test_pdf_past_a_limit_is_sent_as_text(model_id, pdf):
    [plan] = list_plans(model_id, pdf)

    assert plan.is_sent_as_text


def test_byte_limit_applies_to_the_whole_request():
    pdfs = [build_pdf(size_bytes=15_000_000), build_pdf(size_bytes=15_000_000)]

    plans = list_plans("claude-sonnet-5-6", *pdfs)

    assert [plan.is_sent_as_text for plan in plans] == [False, True]


def test_images_past_the_request_limit_are_left_out():
    plans = list_plans("claude-sonnet-5-6", *(build_photo() for _ in range(101)))

    assert [plan.refusal_reason is None for plan in plans[-2:]] == [True, False]


@pytest.mark.parametrize(
    ("model_id", "attachment", "expected_problem"),
    [
        ("local-model", build_photo(), "doesn’t take images"),
        ("local-model", build_pdf(text_size_bytes=None), "its pages are scans"),
        ("gpt-6.2-sol", build_pdf(text_size_bytes=None, page_count=101), "too large"),
        ("claude-sonnet-5-6", build_voice_clip(), "doesn’t take audio"),
        ("claude-haiku-5-5", build_text_file(text_size_bytes=400_000), "too long"),
    ],
)
def test_refusal_gives_the_reason(model_id, attachment, expected_problem):
    [plan] = list_plans(model_id, attachment)

    assert expected_problem in plan.refusal_reason
