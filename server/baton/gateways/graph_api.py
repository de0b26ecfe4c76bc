"""Meta's Graph API, which serves WhatsApp, Instagram and Messenger."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from fnmatch import fnmatchcase
from pathlib import Path
from typing import Protocol
from urllib.parse import quote

import httpx
from pydantic import AliasPath, BaseModel, Field, JsonValue, TypeAdapter, ValidationError

META_GRAPH_API_URL = "https://graph.facebook.com/v26.0"
META_MEDIA_ORIGINS = ("https://*.fbsbx.com", "https://*.fbcdn.net", "https://*.whatsapp.net")
TIMEOUT = httpx.Timeout(20, connect=5, pool=5)
# The timeouts of a JSON call, in seconds: pool 5, DNS 20 (glibc with two name servers), TCP 5 for
# each of two addresses, TLS 5, write 20 and read 20.
MAX_CALL_DURATION = timedelta(seconds=80)

JsonObject = dict[str, JsonValue]
JSON_OBJECT_ADAPTER = TypeAdapter(JsonObject)


class GraphApiError(Exception):
    """A call did not succeed."""


class GraphApiConnectionError(GraphApiError):
    """No connection was established, so the request had no effect."""


class GraphApiResponseError(GraphApiError):
    """No valid response arrived, so the request may have had an effect."""


class GraphApiRejectionError(GraphApiError):
    """Meta answered with an error code. Its message is omitted because it can quote a phone."""

    def __init__(self, code: int, subcode: int | None) -> None:
        super().__init__(f"Graph API error code {code}, subcode {subcode}")
        self.code = code
        self.subcode = subcode


class MediaOriginError(GraphApiError):
    """A download URL is outside the allowed origins."""


class DownloadTooLargeError(GraphApiError):
    """A download exceeds its size limit."""


class ErrorResponse(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))
    subcode: int | None = Field(None, validation_alias=AliasPath("error", "error_subcode"))


@dataclass(frozen=True)
class UploadFile:
    name: str
    content: bytes
    mime_type: str


class GraphApi(Protocol):
    """Every method raises a subclass of `GraphApiError` on failure."""

    def get_json(self, path: str, token: str, params: Mapping[str, str]) -> JsonObject: ...

    def post_json(self, path: str, token: str, body: JsonObject) -> JsonObject: ...

    def post_files(
        self, path: str, token: str, fields: Mapping[str, str], files: Mapping[str, UploadFile]
    ) -> JsonObject: ...

    def download_file(
        self, url: str, token: str | None, destination: Path, max_bytes: int
    ) -> None: ...


def build_node_path(node_id: str) -> str:
    """Escape an id from a webhook, so that it cannot send the token to another path or host."""
    return quote(node_id, safe="")


def build_headers(token: str | None) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"} if token else {}


class HttpGraphApi:
    def __init__(
        self,
        base_url: str,
        media_origins: Sequence[str],
        transport: httpx.BaseTransport | None = None,
    ) -> None:
        """`media_origins` are the `scheme://host[:port]` glob patterns allowed for downloads."""
        self.media_origins = media_origins
        self.api_client = httpx.Client(base_url=base_url, timeout=TIMEOUT, transport=transport)
        self.download_client = httpx.Client(
            timeout=TIMEOUT,
            transport=transport,
            follow_redirects=True,
            # The hook also runs for each redirect.
            event_hooks={"request": [self.validate_media_origin]},
        )

    def get_json(self, path: str, token: str, params: Mapping[str, str]) -> JsonObject:
        return self.send_request(
            self.api_client.build_request("GET", path, headers=build_headers(token), params=params)
        )

    def post_json(self, path: str, token: str, body: JsonObject) -> JsonObject:
        return self.send_request(
            self.api_client.build_request("POST", path, headers=build_headers(token), json=body)
        )

    def post_files(
        self, path: str, token: str, fields: Mapping[str, str], files: Mapping[str, UploadFile]
    ) -> JsonObject:
        parts = {field: (file.name, file.content, file.mime_type) for field, file in files.items()}
        return self.send_request(
            self.api_client.build_request(
                "POST", path, headers=build_headers(token), data=fields, files=parts
            )
        )

    def download_file(self, url: str, token: str | None, destination: Path, max_bytes: int) -> None:
        try:
            with (
                self.download_client.stream("GET", url, headers=build_headers(token)) as response,
                destination.open("wb") as file,
            ):
                response.raise_for_status()
                for chunk in response.iter_bytes():
                    if file.tell() + len(chunk) > max_bytes:
                        raise DownloadTooLargeError(f"download exceeds max_bytes ({max_bytes})")
                    file.write(chunk)
        except httpx.InvalidURL as error:
            raise MediaOriginError("download URL is malformed") from error
        except httpx.HTTPError as error:
            raise GraphApiResponseError(f"download failed: {type(error).__name__}") from error

    def send_request(self, request: httpx.Request) -> JsonObject:
        try:
            response = self.api_client.send(request)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise GraphApiConnectionError(f"connection failed: {type(error).__name__}") from error
        except httpx.RequestError as error:
            raise GraphApiResponseError(f"request failed: {type(error).__name__}") from error

        try:
            if response.is_success:
                return JSON_OBJECT_ADAPTER.validate_json(response.content)
            rejection = ErrorResponse.model_validate_json(response.content)
        except ValidationError as error:
            raise GraphApiResponseError(
                f"response with status {response.status_code} has an invalid body"
            ) from error
        raise GraphApiRejectionError(rejection.code, rejection.subcode)

    def validate_media_origin(self, request: httpx.Request) -> None:
        origin = f"{request.url.scheme}://{request.url.netloc.decode()}"
        if not any(fnmatchcase(origin, pattern) for pattern in self.media_origins):
            raise MediaOriginError(f"origin ({origin}) is not in media_origins")
