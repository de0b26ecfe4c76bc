"""Text that the server writes for people, in the supported languages."""

import tomllib
from enum import StrEnum
from pathlib import Path

from babel import Locale


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt-BR"
    SPANISH = "es"

    @property
    def locale(self) -> Locale:
        """The locale for Babel's date, number and plural functions."""
        return Locale.parse(self.value, sep="-")


class TextCatalog:
    """The `<language>.toml` files of a directory.

    Each key holds a `str.format` template, or a table of `one` and `other` templates that the
    `count` value selects from.
    """

    def __init__(self, directory: Path) -> None:
        self.templates = {
            language: tomllib.loads((directory / f"{language}.toml").read_text(encoding="utf-8"))
            for language in Language
        }

    def format_text(self, language: Language, key: str, **values: object) -> str:
        template = self.templates[language][key]
        if isinstance(template, dict):
            template = template["one" if values["count"] == 1 else "other"]
        return str(template).format(**values)
