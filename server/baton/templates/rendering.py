"""Fills in the variables of a template."""

import re
from collections.abc import Mapping

from pydantic import JsonValue

from baton.core.errors import InvalidInputError
from baton.messages.content import MessageContent
from baton.messages.errors import TextTooLongError
from baton.messages.models import MessageKind
from baton.messages.text_limits import TextLengthUnit
from baton.templates.models import MessageTemplate

PLACEHOLDER = re.compile(r"\{\{\s*(\w+)\s*\}\}")
# WhatsApp's limits on a component once its variables are filled in.
MAX_COMPONENT_LENGTHS = {"header": 60, "body": 1024}


class MissingTemplateValuesError(InvalidInputError):
    code = "missing_template_values"

    def __init__(self, names: list[str]) -> None:
        super().__init__(f"values must include {', '.join(names)}", {"names": [*names]})


def get_variable_name(component_type: str, placeholder: str) -> str:
    """Numbered placeholders restart in each component, so the header's get a prefix."""
    is_numbered_header = component_type == "header" and placeholder.isdecimal()
    return f"header_{placeholder}" if is_numbered_header else placeholder


def get_component_texts(template: MessageTemplate) -> dict[str, str]:
    texts = {
        "header": template.header_text,
        "body": template.body_text,
        "footer": template.footer_text,
    }
    return {component_type: text for component_type, text in texts.items() if text}


def get_variable_names(template: MessageTemplate) -> list[str]:
    """Return each variable once, in reading order."""
    names = (
        get_variable_name(component_type, placeholder)
        for component_type, text in get_component_texts(template).items()
        for placeholder in PLACEHOLDER.findall(text)
    )
    return list(dict.fromkeys(names))


def render_component(component_type: str, text: str, values: Mapping[str, str]) -> str:
    return PLACEHOLDER.sub(lambda match: values[get_variable_name(component_type, match[1])], text)


def render_text(template: MessageTemplate, values: Mapping[str, str]) -> str:
    return "\n\n".join(
        render_component(component_type, text, values)
        for component_type, text in get_component_texts(template).items()
    )


def build_component(component_type: str, text: str, values: Mapping[str, str]) -> JsonValue:
    length = len(render_component(component_type, text, values))
    limit = MAX_COMPONENT_LENGTHS[component_type]
    if length > limit:
        raise TextTooLongError(length, limit, TextLengthUnit.CHARACTERS)

    placeholders = list(dict.fromkeys(PLACEHOLDER.findall(text)))
    is_numbered = all(placeholder.isdecimal() for placeholder in placeholders)
    parameters: list[JsonValue] = []
    for placeholder in sorted(placeholders, key=int) if is_numbered else placeholders:
        value = values[get_variable_name(component_type, placeholder)]
        name_field = {} if is_numbered else {"parameter_name": placeholder}
        parameters.append({"type": "text", "text": value, **name_field})
    return {"type": component_type, "parameters": parameters}


def build_template_content(template: MessageTemplate, values: Mapping[str, str]) -> MessageContent:
    # WhatsApp rejects a value with a newline, a tab or a run of spaces.
    values = {name: " ".join(values.get(name, "").split()) for name in get_variable_names(template)}
    if missing_names := [name for name, value in values.items() if not value]:
        raise MissingTemplateValuesError(missing_names)

    components = [
        build_component(component_type, text, values)
        for component_type, text in get_component_texts(template).items()
        if component_type in MAX_COMPONENT_LENGTHS and PLACEHOLDER.search(text)
    ]
    return MessageContent(
        MessageKind.TEXT,
        render_text(template, values),
        template={
            "name": template.name,
            "language": {"code": template.language},
            "components": components,
        },
    )
