import pytest
from sqlalchemy import func, select

from branchlight.search.terms import fold_text
from test.support.clients import get_json

MATCHING_CASES = [
    ("Use PostgreSQL here", "postgres", ["PostgreS"]),
    ("Le Café de Zürich", "ZURICH cafe", ["Café", "Zürich"]),
    ("a resume", "résumé", ["resume"]),
    ("Cafe\u0301 noir", "café", ["Cafe\u0301"]),
    ("Die Straße in Łódź", "strasse lodz", ["Straße", "Łódź"]),
    ("İSTANBUL", "istanbul", ["İSTANBUL"]),
    ("Привет, МОСКВА", "москва", ["МОСКВА"]),
    ("ΟΔΟΣ", "οδός", ["ΟΔΟΣ"]),
    ("我们选择数据库方案", "数据库", ["数据库"]),
    ("我们选择数据库方案", "选择", ["选择"]),
    ("我们选择数据库方案", "库", ["库"]),
    ("我们选择数据库方案", "案", ["案"]),
    ("使用Postgres存储", "postgres存", ["Postgres存"]),
    ("東京のデータベースです", "データ", ["データ"]),
    ("ﾃﾞｰﾀとＡＰＩ", "データ api", ["ﾃﾞｰﾀ", "ＡＰＩ"]),
    ("데이터베이스를 선택", "베이스", ["베이스"]),
    ("Filter by `current_user_id`", "user_id", ["user_id"]),
    ("It is 100% done", "100%", ["100%"]),
    ("It is 100% done", "%", ["%"]),
    ("snake_case", "_", ["_"]),
    ('He said "yes"', "“yes”", ['"yes"']),
    ("It doesn’t scale", "doesn't", ["doesn’t"]),
    ("O'Brien", "'", ["'"]),
    ("C:\\temp", "\\", ["\\"]),
    ("Prefer C++ (a|b) & !c:*", "c++ (a|b) & !c:*", ["C++", "(a|b)", "&", "!c:*"]),
    ("Ship it 🚀", "🚀", ["🚀"]),
    ("internationalization", "internationalizatio", ["internationalizatio"]),
]

NON_MATCHING_CASES = [
    ("userXid and user id", "user_id"),
    ("100 percent", "100%"),
    ("plain text", "%"),
    ("plain text", "_"),
    ("He said yes", '"yes"'),
    ("Postgres only", "postgres dynamo"),
    ("数据和据库", "数据库"),
    ("がき", "かき"),
]


@pytest.mark.parametrize(("content", "query", "expected_matches"), MATCHING_CASES)
async def test_matching_message_is_found_and_highlighted(
    conversation, search_messages, content, query, expected_matches
):
    await conversation.add_messages(content)

    [result] = await search_messages(query)

    assert [part["text"] for part in result["snippet"] if part["isMatch"]] == expected_matches


@pytest.mark.parametrize(("content", "query"), [*NON_MATCHING_CASES, ("education", "cat")])
async def test_other_message_is_not_found(conversation, search_messages, content, query):
    await conversation.add_messages(content)

    assert await search_messages(query) == []


@pytest.mark.parametrize(("title", "query"), [case[:2] for case in MATCHING_CASES])
async def test_matching_title_is_found(api_client, conversation, title, query):
    await conversation.add_messages(title)

    page = await get_json(api_client, "/conversations", query=query)

    assert [item["title"] for item in page["items"]] == [title]


@pytest.mark.parametrize(("title", "query"), NON_MATCHING_CASES)
async def test_other_title_is_not_found(api_client, conversation, title, query):
    await conversation.add_messages(title)

    assert (await get_json(api_client, "/conversations", query=query))["items"] == []


async def test_python_and_sql_fold_text_identically(session):
    code_points = [*range(0x21, 0x700), *range(0x1E00, 0x2200), *range(0x3000, 0x3100)]
    text = " ".join(map(chr, code_points))

    assert await session.scalar(select(func.fold_search_text(text))) == fold_text(text)
