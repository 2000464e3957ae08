import pytest

from branchlight.providers.gateway import ChatRequest, GatewayError, TextPart, Turn

OPENAI_MODEL = "gpt-6.2-sol"
ANTHROPIC_MODEL = "claude-sonnet-5-6"
GEMINI_MODEL = "gemini-helium"
LOCAL_MODEL = "local-model"

for_each_model = pytest.mark.parametrize(
    "model_id", [OPENAI_MODEL, ANTHROPIC_MODEL, GEMINI_MODEL, LOCAL_MODEL]
)


def build_request(model_id, prompt="Hello", *, files=()):
    turn = Turn("user", [*files, TextPart(prompt)])
    return ChatRequest(model_id=model_id, turns=[turn], max_output_tokens=1_000)


async def collect_events(gateway, request, *, key=None):
    return [event async for event in gateway.stream(request, key)]


async def catch_failure(call):
    with pytest.raises(GatewayError) as raised:
        await call
    return raised.value
