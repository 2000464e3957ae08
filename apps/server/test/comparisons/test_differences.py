import pytest

from branchlight.credits.pricing import TYPICAL_OUTPUT_TOKENS
from branchlight.providers.gateway import FailureKind
from test.fakes.scripts import ReplyScript
from test.support.chat import COMPARED_MODEL_IDS, OPENAI_MODEL_ID, create_id
from test.support.clients import get_json
from test.support.credits import get_credit_balance
from test.support.replies import set_credit_balance
from test.support.waiting import wait_until


async def post_differences(client, group_path, **fields):
    body = {"id": create_id(), "modelId": OPENAI_MODEL_ID, **fields}
    return await client.post(f"{group_path}/differences", json=body)


async def create_report(client, group_path, **fields):
    async def find_finished_report():
        report = await get_json(client, f"{group_path}/differences")
        return report if report["state"] != "running" else None

    (await post_differences(client, group_path, **fields)).raise_for_status()
    return await wait_until(find_finished_report)


async def test_there_is_no_report_until_one_is_requested(api_client, group_path):
    assert await get_json(api_client, f"{group_path}/differences") is None


async def test_report_has_each_kind_of_point_with_quotes(api_client, group_path, answers):
    report = await create_report(api_client, group_path)

    contents_by_id = {answer["id"]: answer["content"] for answer in answers}
    quotes = [quote for point in report["points"] for quote in point["quotes"]]
    assert {point["kind"] for point in report["points"]} == {"disagreement", "agreement", "unique"}
    assert all(quote["text"] in contents_by_id[quote["messageId"]] for quote in quotes)


async def test_report_is_charged_as_estimated(api_client, group_path, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(tokens_out=TYPICAL_OUTPUT_TOKENS))
    balance = await get_credit_balance(api_client)
    estimate = await api_client.post(
        f"{group_path}/differences/estimate", json={"modelId": OPENAI_MODEL_ID}
    )

    report = await create_report(api_client, group_path)

    assert report["creditsCharged"] == estimate.json()["estimatedCredits"]
    assert await get_credit_balance(api_client) == balance - report["creditsCharged"]


@pytest.mark.parametrize(
    ("script", "expected_code"),
    [
        (ReplyScript(failure=FailureKind.BUSY), "model_busy"),
        (ReplyScript(text="They are all good."), "empty_reply"),
    ],
)
async def test_failed_report_is_refunded(
    api_client, group_path, fake_gateway, script, expected_code
):
    fake_gateway.enqueue_script(script)
    balance = await get_credit_balance(api_client)

    report = await create_report(api_client, group_path)

    assert (report["state"], report["errorCode"]) == ("failed", expected_code)
    assert await get_credit_balance(api_client) == balance


async def test_new_request_replaces_a_failed_report(api_client, group_path, fake_gateway):
    fake_gateway.fail_after(0)
    await create_report(api_client, group_path)

    assert (await create_report(api_client, group_path))["state"] == "done"


async def test_failed_update_keeps_the_earlier_points(api_client, group_path, fake_gateway):
    earlier_report = await create_report(api_client, group_path)
    fake_gateway.fail_after(0)

    report = await create_report(api_client, group_path)

    assert (report["state"], report["points"]) == ("failed", earlier_report["points"])


async def test_repeated_request_is_not_charged_again(api_client, group_path):
    report = await create_report(api_client, group_path)
    balance = await get_credit_balance(api_client)

    assert await create_report(api_client, group_path, id=report["id"]) == report
    assert await get_credit_balance(api_client) == balance


async def test_request_returns_the_report_that_is_running(api_client, group_path, fake_gateway):
    fake_gateway.pause_after(0)
    first_response = await post_differences(api_client, group_path)

    assert (await post_differences(api_client, group_path)).json() == first_response.json()


async def test_refused_request_keeps_the_stored_report(api_client, group_path, context, user_id):
    report = await create_report(api_client, group_path)
    await set_credit_balance(context, user_id, 0)

    assert (await post_differences(api_client, group_path)).status_code == 402
    assert await get_json(api_client, f"{group_path}/differences") == report


async def test_report_requires_two_complete_answers(chat, fake_gateway):
    fake_gateway.fail_after(3)
    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS[:2])

    response = await post_differences(
        chat.client, f"/compare-groups/{stream.start['compareGroup']['id']}"
    )

    assert response.json()["code"] == "reply_not_complete"


async def test_auto_classifies_only_the_question(api_client, group_path):
    assert (await create_report(api_client, group_path, modelId=None))["modelId"] == "gpt-6-luna"
