import pytest

from branchlight.catalog.catalog import CatalogError, WireProtocol, load_catalog
from test.support.catalog import CATALOG, CATALOG_PATH, LOCAL_PROVIDER_TOML


def load_edited_catalog(directory, old_text, new_text):
    path = directory / "catalog.toml"
    source = CATALOG_PATH.read_text(encoding="utf-8")
    path.write_text(source.replace(old_text, new_text, 1), encoding="utf-8")
    return load_catalog(path)


def test_cheapest_token_price_is_one_credit():
    assert min(model.credit_per_1k_in for model in CATALOG.models if model.credit_per_1k_in) == 1


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("credit_per_1k_in = 1\n", "credit_per_1k_in = -1\n", "models.0.credit_per_1k_in"),
        ("credit_per_1k_in = 1\n", "credit_per_1k_in = 0.5\n", "models.0.credit_per_1k_in"),
        ("credit_per_1k_out = 5\n", "", "'gpt-6-luna' requires credit_per_1k_out"),
        ("credit_per_image = 550\n", "", "requires credit_per_image"),
        ("has_reasoning = true", "has_resoning = true", "models.0.has_resoning"),
        ('provider = "openai"', 'provider = "acme"', "models.0.provider: 'acme'"),
        ('id = "gpt-6.2-sol"', 'id = "gpt-6-luna"', "'gpt-6-luna' occurs 2 times"),
        ('["chat", "vision"]', '["chat", "audio"]', "anthropic does not support audio"),
        ('["chat", "vision"]', '["vision"]', "capabilities must be"),
        ("max_output_tokens = 32_000", "max_output_tokens = 900_000", "must exceed"),
        ("credit_amount = 25_000", "credit_amount = 0", "packs.0.credit_amount"),
        ('general = ["chat"]\n', "", "capabilities requires general"),
        ("match_any = [\n", "match_any = ['(',\n", "routing.rules.0.match_any.0"),
        ("[routing]\n", "[routing\n", "Cannot read the catalogue"),
    ],
)
def test_invalid_catalog_names_the_field(tmp_path, old_text, new_text, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        load_edited_catalog(tmp_path, old_text, new_text)


def test_missing_file_names_the_path(tmp_path):
    with pytest.raises(CatalogError, match=r"absent\.toml"):
        load_catalog(tmp_path / "absent.toml")


def test_operator_can_add_a_chat_completions_server(tmp_path):
    catalog = load_edited_catalog(tmp_path, "[routing]\n", f"{LOCAL_PROVIDER_TOML}\n[routing]\n")

    assert catalog.providers["local"].protocol is WireProtocol.CHAT_COMPLETIONS
    assert catalog.find_model("local-model").max_input_tokens == 120_000
