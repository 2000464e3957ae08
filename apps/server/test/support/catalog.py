import tomllib
from pathlib import Path

from branchlight.catalog.catalog import Catalog, load_catalog

CATALOG_PATH = Path(__file__).parents[2] / "catalog.toml"
CATALOG = load_catalog(CATALOG_PATH)

LOCAL_PROVIDER_TOML = """
[providers.local]
label = "Local"
protocol = "chat_completions"
base_url = "http://local.invalid/v1"

[[models]]
id = "local-model"
provider = "local"
label = "Local model"
capabilities = ["chat"]
credit_per_1k_in = 1
credit_per_1k_out = 1
context_window_tokens = 128_000
max_output_tokens = 8_000
"""

CATALOG_WITH_LOCAL_PROVIDER = Catalog.model_validate(
    tomllib.loads(CATALOG_PATH.read_text(encoding="utf-8") + LOCAL_PROVIDER_TOML)
)
