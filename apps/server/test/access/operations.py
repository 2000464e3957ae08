"""Builds a valid request for each operation of the OpenAPI file."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from pydantic.alias_generators import to_camel

from dev.export_openapi import OPENAPI_PATH
from test.support.chat import OPENAI_MODEL_ID, create_id
from test.support.credits import SMALLEST_PACK
from test.support.provider_keys import USER_API_KEY

DOCUMENT = json.loads(OPENAPI_PATH.read_text())

# The client generates these. Every other UUID refers to a record that `populate_account` makes.
NEW_ID_NAMES = {"id", "attemptId"}

VALID_VALUES_BY_NAME = {
    "cursor": None,
    "defaultModelId": OPENAI_MODEL_ID,
    "key": USER_API_KEY,
    "modelId": OPENAI_MODEL_ID,
    "modelIds": OPENAI_MODEL_ID,
    "packId": SMALLEST_PACK.id,
    "provider": "openai",
    "updatedAt": "2100-01-01T00:00:00Z",
}
VALID_VALUES_BY_TYPE = {"string": "text", "integer": 0, "boolean": False}


@dataclass(frozen=True)
class Field:
    """A scalar in a request. `location` is a path such as `("body", "replies", 0, "id")`."""

    location: tuple
    schema: dict

    @property
    def name(self):
        return to_camel(next(part for part in reversed(self.location) if isinstance(part, str)))

    @property
    def is_new_id(self):
        return self.name in NEW_ID_NAMES

    @property
    def is_reference(self):
        return self.schema.get("format") == "uuid" and not self.is_new_id

    def create_valid_value(self, record_ids):
        if self.schema.get("format") == "uuid":
            return record_ids[self.name] if record_ids and self.is_reference else create_id()
        if "enum" in self.schema:
            return self.schema["enum"][0]
        return VALID_VALUES_BY_NAME.get(self.name, VALID_VALUES_BY_TYPE[self.schema["type"]])


class Operation:
    def __init__(self, method, path, definition):
        self.method = method
        self.path = path
        self.name = definition["operationId"]
        self._definition = definition
        self.fields = []
        self._build_values(self.fields.append)

    async def send(self, client, record_ids=None, *, replacements=None):
        """Send a request that is valid except for `replacements`, a value for each location."""
        values = self._build_values(
            lambda field: (replacements or {}).get(
                field.location, field.create_valid_value(record_ids)
            )
        )
        path = self.path.format_map(
            {
                name: quote(str(value), safe="", errors="surrogatepass")
                for name, value in values["path"].items()
            }
        )
        query = {name: value for name, value in values["query"].items() if value is not None}
        return await client.request(
            self.method,
            f"{path}?{urlencode(query, doseq=True, errors='surrogatepass')}",
            content=json.dumps(values["body"]) if "body" in values else None,
            headers={"Content-Type": "application/json"},
        )

    def _build_values(self, get_value):
        values = {"path": {}, "query": {}}
        for parameter in self._definition.get("parameters", []):
            part, name = parameter["in"], parameter["name"]
            values[part][name] = build_value(parameter["schema"], (part, name), get_value)
        content = self._definition.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            values["body"] = build_value(
                content["application/json"]["schema"], ("body",), get_value
            )
        return values


def build_value(schema, location, get_value):
    """Build an instance of `schema` with every optional field, calling `get_value` for scalars."""
    match schema:
        case {"$ref": reference}:
            name = reference.rpartition("/")[2]
            return build_value(DOCUMENT["components"]["schemas"][name], location, get_value)
        case {"anyOf": [first_schema, *_]}:
            return build_value(first_schema, location, get_value)
        case {"properties": properties}:
            return {
                name: build_value(property_schema, (*location, name), get_value)
                for name, property_schema in properties.items()
            }
        case {"items": item_schema}:
            indexes = range(schema.get("minItems") or 1)
            return [build_value(item_schema, (*location, index), get_value) for index in indexes]
    return get_value(Field(location, schema))


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
