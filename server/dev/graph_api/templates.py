"""The WhatsApp templates of the fake Graph API."""

import re
import tomllib
from dataclasses import dataclass, field
from pathlib import Path

from baton.gateways.graph_api import JsonObject
from dev.graph_api.records import MetaError

TEMPLATES_PATH = Path(__file__).with_suffix(".toml")
PLACEHOLDER = re.compile(r"\{\{(\w+)\}\}")
FORBIDDEN_WHITESPACE = re.compile(r"[\n\t]| {5}")


@dataclass
class Template:
    name: str
    language: str
    body: str
    header: str | None = None
    status: str = "APPROVED"
    category: str = "UTILITY"
    other_components: list[JsonObject] = field(default_factory=list)

    def serialize(self) -> JsonObject:
        components: list[JsonObject] = [{"type": "BODY", "text": self.body}]
        if self.header is not None:
            components.insert(0, {"type": "HEADER", "format": "TEXT", "text": self.header})
        return {
            "name": self.name,
            "language": self.language,
            "status": self.status,
            "category": self.category,
            "components": [*components, *self.other_components],
        }


def load_templates() -> list[Template]:
    bodies_by_name = tomllib.loads(TEMPLATES_PATH.read_text(encoding="utf-8"))
    return [
        Template(name, language, body)
        for name, bodies in bodies_by_name.items()
        for language, body in bodies.items()
    ]


def fill_placeholders(text: str, values: dict[str, str]) -> str:
    if set(values) != set(PLACEHOLDER.findall(text)):
        raise MetaError("Parameters do not match the template", 132000)
    if any(not value or FORBIDDEN_WHITESPACE.search(value) for value in values.values()):
        raise MetaError("Parameter is empty, or has a newline, a tab or five spaces", 132018)
    return PLACEHOLDER.sub(lambda match: values[match[1]], text)
