"""Configuration of the generated OpenAPI document."""

import json
import re
from typing import Any, cast

from apiflask import APIFlask

from baton.core.schemas import ErrorBody

SCHEMA_REFERENCE = re.compile(r'(?<=#/components/schemas/)[^"]+')

# APIFlask provides the document as untyped, nested dictionaries.
OpenApiDocument = dict[str, Any]


def shorten_schema_name(name: str) -> str:
    """Turn `ConversationPage.ClientSchema` into `Client`."""
    return name.rpartition(".")[2].removesuffix("Schema")


def merge_nested_schemas(document: OpenApiDocument | str) -> OpenApiDocument:
    """Keep one schema per model. APIFlask emits a copy of a nested model for each parent."""
    text = SCHEMA_REFERENCE.sub(lambda match: shorten_schema_name(match[0]), json.dumps(document))
    merged_document = cast(OpenApiDocument, json.loads(text))
    schemas: dict[str, object] = {}
    for name, schema in merged_document["components"]["schemas"].items():
        schema.pop("$defs", None)
        # The client generator would name the type after the title.
        schema.pop("title", None)
        if schemas.setdefault(shorten_schema_name(name), schema) != schema:
            raise ValueError(f"two different schemas are named {shorten_schema_name(name)}")
    merged_document["components"]["schemas"] = dict(sorted(schemas.items()))
    return merged_document


def normalize_document(document: OpenApiDocument | str) -> OpenApiDocument:
    normalized_document = merge_nested_schemas(document)
    components = normalized_document["components"]
    # APIFlask collects the security schemes in a set, so their order differs between processes.
    components["securitySchemes"] = dict(sorted(components["securitySchemes"].items()))
    return normalized_document


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        VALIDATION_ERROR_SCHEMA={"$ref": "#/components/schemas/HTTPError"},
    )
    app.spec_processor(normalize_document)
