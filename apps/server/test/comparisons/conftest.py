import pytest

from test.support.chat import COMPARED_MODEL_IDS

ANSWERS = [
    "Use DynamoDB. It supports transactions. Capacity scales by itself.",
    "**Start with Postgres.** It has transactions across tables. Reports need no second store.",
    "It depends on the reads. Measure them first.",
]


@pytest.fixture
async def comparison(chat, fake_gateway):
    """The events of a finished comparison of three models."""
    for model_id, answer in zip(COMPARED_MODEL_IDS, ANSWERS, strict=True):
        fake_gateway.reply_with(answer, model_id=model_id)
    return await chat.send_prompt("Which database?", model_ids=COMPARED_MODEL_IDS)


@pytest.fixture
def answers(comparison):
    return [comparison.replies_by_model_id[model_id] for model_id in COMPARED_MODEL_IDS]


@pytest.fixture
def group_path(comparison):
    return f"/compare-groups/{comparison.start['compareGroup']['id']}"
