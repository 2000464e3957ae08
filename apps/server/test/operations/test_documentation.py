import re

import pytest

from branchlight.attachments.settings import S3Settings
from branchlight.production import ProductionSettings
from branchlight.settings import ENV_FILE
from branchlight.task_registry import TASK_INTERVALS
from dev.gateway import GatewaySettings
from dev.settings import DevSettings

SETTING_NAMES = {
    name.upper()
    for settings_class in (ProductionSettings, S3Settings, DevSettings, GatewaySettings)
    for name in settings_class.model_fields
}


def read_words(relative_path):
    return set(re.findall(r"\w+", (ENV_FILE.parent / relative_path).read_text(encoding="utf-8")))


@pytest.mark.parametrize("relative_path", [".env.example", "docs/operations.md"])
def test_every_setting_is_listed(relative_path):
    assert SETTING_NAMES - read_words(relative_path) == set()


def test_every_background_task_is_listed():
    assert {task.__name__ for task in TASK_INTERVALS} - read_words("docs/operations.md") == set()
