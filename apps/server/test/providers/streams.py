import pytest

from branchlight.providers.gateway import ChatRequest, GatewayError, TextPart, Turn
from test.support.chat import ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID, OPENAI_MODEL_ID

LOCAL_MODEL_ID = "local-model"

for_each_model = pytest.mark.parametrize(
    "model_id", [OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID, LOCAL_MODEL_ID]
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
