from datetime import UTC, datetime, time, timedelta

from sqlalchemy import update

from branchlight.credits import history
from branchlight.credits.models import AttemptPhase, CreditTxnRow
from test.support.chat import Chat
from test.support.clients import get_json
from test.support.credits import SMALLEST_PACK, get_credit_balance, purchase_pack
from test.support.provider_keys import put_provider_key


async def list_entries(client):
    return (await get_json(client, "/credits/history"))["items"]


async def list_charges(client):
    return [entry for entry in await list_entries(client) if entry["usage"]]


async def get_usage_by_day(client, **query):
    days = (await get_json(client, "/credits/usage", **query))["items"]
    return {day["day"]: day["creditAmount"] for day in days}


async def set_reservation_time(session, user_id, created_at):
    await session.execute(
        update(CreditTxnRow)
        .filter_by(user_id=user_id, phase=AttemptPhase.RESERVATION)
        .values(created_at=created_at)
    )
    await session.commit()


async def test_purchase_is_listed_without_usage(api_client):
    await purchase_pack(api_client)

    [entry] = await list_entries(api_client)

    assert (entry["delta"], entry["usage"]) == (SMALLEST_PACK.credit_amount, None)


async def test_reply_is_one_net_line_that_links_to_its_message(chat):
    reply = (await chat.send_prompt("Compare two offers")).reply

    [entry] = await list_charges(chat.client)

    assert entry["delta"] == -reply["creditsCharged"]
    assert entry["usage"] == {
        "kind": "chat",
        "modelLabel": reply["modelLabel"],
        "conversationId": chat.id,
        "conversationTitle": "Compare two offers",
        "messageId": reply["id"],
    }


async def test_refunded_attempt_adds_no_line_to_its_retry(chat, fake_gateway):
    fake_gateway.fail_after(3)
    failed_reply = (await chat.send_prompt()).reply

    reply = (await chat.retry_reply(failed_reply)).reply

    assert [entry["delta"] for entry in await list_charges(chat.client)] == [
        -reply["creditsCharged"]
    ]


async def test_reply_paid_by_key_is_not_listed(chat):
    await put_provider_key(chat.client)

    await chat.send_prompt()

    assert await list_charges(chat.client) == []


async def test_charge_outlives_its_chat_without_the_title(chat):
    await chat.send_prompt("Private question")

    await chat.client.delete(f"/conversations/{chat.id}")

    [entry] = await list_charges(chat.client)
    assert (entry["usage"]["conversationId"], entry["usage"]["conversationTitle"]) == (None, None)


async def test_lines_of_all_pages_sum_to_the_balance(chat, monkeypatch):
    monkeypatch.setattr(history, "HISTORY_PAGE_SIZE", 2)
    for _ in range(3):
        await Chat(chat.client).send_prompt()

    first_page = await get_json(chat.client, "/credits/history")
    last_page = await get_json(chat.client, "/credits/history", cursor=first_page["nextCursor"])

    entries = first_page["items"] + last_page["items"]
    assert sum(entry["delta"] for entry in entries) == await get_credit_balance(chat.client)
    assert last_page["nextCursor"] is None


async def test_another_users_spending_is_not_shown(chat, other_api_client):
    await chat.send_prompt()

    assert await list_entries(other_api_client) == []
    assert list((await get_usage_by_day(other_api_client)).values()) == [0] * 14


async def test_daily_usage_is_the_net_charge_without_refunds_or_purchases(chat, fake_gateway):
    reply = (await chat.send_prompt()).reply
    fake_gateway.fail_after(3)
    await chat.send_prompt(parent=reply)

    usage_by_day = await get_usage_by_day(chat.client)

    assert sum(usage_by_day.values()) == reply["creditsCharged"]


async def test_whole_charge_counts_on_the_local_day_that_the_reply_started(chat, session, user_id):
    reply = (await chat.send_prompt()).reply
    utc_day = datetime.now(UTC).date() - timedelta(days=5)
    await set_reservation_time(session, user_id, datetime.combine(utc_day, time(20), UTC))

    usage_by_day = await get_usage_by_day(chat.client, utcOffsetMinutes=9 * 60)

    assert usage_by_day[str(utc_day + timedelta(days=1))] == reply["creditsCharged"]
