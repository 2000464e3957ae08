"""What arrives at each provider, in its own wire format."""

from branchlight.providers.gateway import (
    AudioPart,
    ChatRequest,
    ImagePart,
    PdfPart,
    TextPart,
    Turn,
)
from test.providers.streams import (
    LOCAL_MODEL_ID,
    build_request,
    collect_events,
)
from test.support.chat import ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID, OPENAI_MODEL_ID

DATA = b"\xfb\xff\xfe"
BASE64 = "+//+"
IMAGE = ImagePart("image/jpeg", DATA)
IMAGE_URL = f"data:image/jpeg;base64,{BASE64}"
PDF = PdfPart("plan.pdf", DATA)
PDF_FIELDS = {"filename": "plan.pdf", "file_data": f"data:application/pdf;base64,{BASE64}"}
AUDIO = AudioPart("audio/wav", DATA)
TEXT_FILE = TextPart("a,b")


async def send_conversation(gateway, providers, model_id):
    turns = [
        Turn("user", [TextPart("Q1")]),
        Turn("assistant", [TextPart("A1")]),
        Turn("user", [TextPart("Q2")]),
    ]
    request = ChatRequest(model_id=model_id, system_text="Brief", turns=turns, max_output_tokens=99)
    await collect_events(gateway, request)
    return providers.requests[-1].body


async def send_files(gateway, providers, model_id, files):
    await collect_events(gateway, build_request(model_id, files=files))
    return providers.requests[-1].body


async def test_openai_receives_the_conversation_with_storage_off(gateway, providers):
    assert await send_conversation(gateway, providers, OPENAI_MODEL_ID) == {
        "model": OPENAI_MODEL_ID,
        "instructions": "Brief",
        "input": [
            {"role": "user", "content": "Q1"},
            {"role": "assistant", "content": "A1"},
            {"role": "user", "content": "Q2"},
        ],
        "max_output_tokens": 99,
        "reasoning": {"summary": "auto"},
        "store": False,
        "stream": True,
    }


async def test_anthropic_receives_the_conversation(gateway, providers):
    assert await send_conversation(gateway, providers, ANTHROPIC_MODEL_ID) == {
        "model": ANTHROPIC_MODEL_ID,
        "system": "Brief",
        "messages": [
            {"role": "user", "content": "Q1"},
            {"role": "assistant", "content": "A1"},
            {"role": "user", "content": "Q2"},
        ],
        "max_tokens": 99,
        "thinking": {"type": "adaptive", "display": "summarized"},
        "stream": True,
    }


async def test_gemini_receives_the_conversation_with_storage_off(gateway, providers):
    assert await send_conversation(gateway, providers, GOOGLE_MODEL_ID) == {
        "systemInstruction": {"role": "user", "parts": [{"text": "Brief"}]},
        "contents": [
            {"role": "user", "parts": [{"text": "Q1"}]},
            {"role": "model", "parts": [{"text": "A1"}]},
            {"role": "user", "parts": [{"text": "Q2"}]},
        ],
        "generationConfig": {"maxOutputTokens": 99, "thinkingConfig": {"include_thoughts": True}},
        "store": False,
    }


async def test_chat_completions_server_receives_the_conversation(gateway, providers):
    assert await send_conversation(gateway, providers, LOCAL_MODEL_ID) == {
        "model": LOCAL_MODEL_ID,
        "messages": [
            {"role": "system", "content": "Brief"},
            {"role": "user", "content": "Q1"},
            {"role": "assistant", "content": "A1"},
            {"role": "user", "content": "Q2"},
        ],
        "max_tokens": 99,
        "stream": True,
        "stream_options": {"include_usage": True},
    }


async def test_openai_receives_image_pdf_and_text_files(gateway, providers):
    body = await send_files(gateway, providers, OPENAI_MODEL_ID, [IMAGE, PDF, TEXT_FILE])

    assert body["input"][0]["content"] == [
        {"type": "input_image", "image_url": IMAGE_URL, "detail": "auto"},
        {"type": "input_file", **PDF_FIELDS},
        {"type": "input_text", "text": "a,b"},
        {"type": "input_text", "text": "Hello"},
    ]


async def test_anthropic_receives_image_pdf_and_text_files(gateway, providers):
    body = await send_files(gateway, providers, ANTHROPIC_MODEL_ID, [IMAGE, PDF, TEXT_FILE])

    assert body["messages"][0]["content"] == [
        {"type": "image", "source": {"type": "base64", "media_type": "image/jpeg", "data": BASE64}},
        {
            "type": "document",
            "title": "plan.pdf",
            "source": {"type": "base64", "media_type": "application/pdf", "data": BASE64},
        },
        {"type": "text", "text": "a,b"},
        {"type": "text", "text": "Hello"},
    ]


async def test_gemini_receives_image_pdf_audio_and_text_files(gateway, providers):
    body = await send_files(gateway, providers, GOOGLE_MODEL_ID, [IMAGE, PDF, AUDIO, TEXT_FILE])

    assert body["contents"][0]["parts"] == [
        {"inlineData": {"mimeType": "image/jpeg", "data": BASE64}},
        {"inlineData": {"mimeType": "application/pdf", "data": BASE64}},
        {"inlineData": {"mimeType": "audio/wav", "data": BASE64}},
        {"text": "a,b"},
        {"text": "Hello"},
    ]


async def test_chat_completions_server_receives_image_pdf_audio_and_text_files(gateway, providers):
    body = await send_files(gateway, providers, LOCAL_MODEL_ID, [IMAGE, PDF, AUDIO, TEXT_FILE])

    assert body["messages"][0]["content"] == [
        {"type": "image_url", "image_url": {"url": IMAGE_URL}},
        {"type": "file", "file": PDF_FIELDS},
        {"type": "input_audio", "input_audio": {"data": BASE64, "format": "wav"}},
        {"type": "text", "text": "a,b"},
        {"type": "text", "text": "Hello"},
    ]


async def test_unverified_openai_organisation_is_served_without_summaries(gateway, providers):
    error = {"code": "unsupported_value", "param": "reasoning.summary", "message": "Verify first."}
    providers.enqueue_json(400, {"error": error})

    await collect_events(gateway, build_request(OPENAI_MODEL_ID))

    assert ["reasoning" in request.body for request in providers.requests] == [True, False]
