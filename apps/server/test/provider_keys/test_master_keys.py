import pytest

from branchlight.settings import Settings, load_settings


def test_malformed_master_key_stops_the_start_without_being_printed(monkeypatch):
    monkeypatch.setenv("PROVIDER_KEY_MASTER_KEYS", "truncated-secret")

    with pytest.raises(SystemExit, match="PROVIDER_KEY_MASTER_KEYS") as raised:
        load_settings(Settings)

    assert "truncated-secret" not in str(raised.value)
