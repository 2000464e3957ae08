import os

import pytest

from branchlight.providers.provider_gateway import ProviderGateway
from branchlight.settings import EnvironmentSettings
from dev.gateway import GatewaySettings, create_dev_gateway
from test.fakes.gateway import FakeGateway


@pytest.fixture
def set_variables(monkeypatch):
    """Replace the whole environment, and ignore `.env`."""
    for settings_class in (EnvironmentSettings, GatewaySettings):
        monkeypatch.setitem(settings_class.model_config, "env_file", None)
    return lambda variables: monkeypatch.setattr(os, "environ", dict(variables))


@pytest.mark.parametrize(
    ("variables", "expected_class"),
    [
        ({}, FakeGateway),
        ({"BRANCHLIGHT_OPENAI_API_KEY": ""}, FakeGateway),
        ({"OPENAI_API_KEY": "key"}, FakeGateway),
        ({"BRANCHLIGHT_OPENAI_API_KEY": "key"}, ProviderGateway),
        ({"BRANCHLIGHT_OPENAI_API_KEY": "key", "GATEWAY_MODE": "fake"}, FakeGateway),
        ({"GATEWAY_MODE": "real"}, ProviderGateway),
    ],
)
def test_variables_select_the_gateway(settings, set_variables, variables, expected_class):
    set_variables(variables)

    assert isinstance(create_dev_gateway(settings), expected_class)


def test_invalid_base_url_names_its_variable(settings, set_variables):
    set_variables({"BRANCHLIGHT_GOOGLE_BASE_URL": "not a url"})

    with pytest.raises(SystemExit, match="BRANCHLIGHT_GOOGLE_BASE_URL"):
        create_dev_gateway(settings)
