"""Writes openapi.json from the route schemas."""

import json
from pathlib import Path

from apiflask import APIFlask

from dev.app import create_development_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi(app: APIFlask) -> str:
    return json.dumps(app.spec, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(create_development_app()))
