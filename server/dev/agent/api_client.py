"""The fake agent's only access to Baton: the public agent API, over HTTP."""

from dataclasses import dataclass
from typing import Any, cast

import httpx

# Untyped, because the agent is an outside service that does not share the server's schemas.
JsonObject = dict[str, Any]


class AgentApiError(Exception):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(f"{code}: {message}")
        self.code = code


@dataclass(frozen=True)
class AgentApiClient:
    http_client: httpx.Client
    api_key: str

    def get_items(self, path: str, params: JsonObject | None = None) -> list[JsonObject]:
        return cast(list[JsonObject], self.send_request("GET", path, params=params)["items"])

    def post_json(self, path: str, body: JsonObject | None = None) -> JsonObject:
        return self.send_request("POST", path, body=body)

    def send_request(
        self,
        method: str,
        path: str,
        *,
        params: JsonObject | None = None,
        body: JsonObject | None = None,
    ) -> JsonObject:
        response = self.http_client.request(
            method,
            f"/api/v1/agent{path}",
            params=params,
            json=body,
            headers={"Authorization": f"Bearer {self.api_key}"},
        )
        result = cast(JsonObject, response.json())
        if response.is_error:
            raise AgentApiError(result["code"], result["message"])
        return result
