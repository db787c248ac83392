import json
from dataclasses import dataclass
from pathlib import Path
from string import Template

from tests.authorization.bodies import SLOT_RANGE
from tests.support.venues import build_png

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
REQUIRED_QUERY_VALUES = {
    "month": "2027-01-01",
    "start": SLOT_RANGE["start"],
    "end": SLOT_RANGE["end"],
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def build_request(self, ids, body, path_ids):
        values = REQUIRED_QUERY_VALUES | ids | {name: ids[key] for name, key in path_ids.items()}
        request = {"path": {}, "query": {}}
        for parameter in self.definition.get("parameters", []):
            if parameter["required"]:
                request[parameter["in"]][parameter["name"]] = str(values[parameter["name"]])
        if "multipart/form-data" in self.definition.get("requestBody", {}).get("content", {}):
            request["files"] = {"file": build_png()}
        elif body is not None:
            request["body"] = json.loads(Template(json.dumps(body)).substitute(ids))
        return request

    def send_request(self, client, ids, body, path_ids):
        request = self.build_request(ids, body, path_ids)
        return client.request(
            self.method,
            self.path.format_map(request["path"]),
            params=request["query"],
            json=request.get("body"),
            files=request.get("files"),
        )


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, definition in definitions.items()
}
