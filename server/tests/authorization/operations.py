import json
from dataclasses import dataclass
from pathlib import Path
from string import Template

from tests.support.venues import build_png

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
REQUIRED_QUERY_VALUES = {"month": "2027-01-01"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def send_request(self, client, ids, body, path_ids):
        path = self.path.format_map(ids | {name: ids[key] for name, key in path_ids.items()})
        params = {
            parameter["name"]: REQUIRED_QUERY_VALUES[parameter["name"]]
            for parameter in self.definition.get("parameters", [])
            if parameter["in"] == "query" and parameter["required"]
        }
        if "multipart/form-data" in self.definition.get("requestBody", {}).get("content", {}):
            return client.request(self.method, path, files={"file": build_png()})
        content = json.loads(Template(json.dumps(body)).substitute(ids))
        return client.request(self.method, path, params=params, json=content)


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, definition in definitions.items()
}
