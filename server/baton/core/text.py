"""Text folding, and the characters that PostgreSQL cannot store: NUL and lone surrogates."""

import re
import unicodedata

UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def contains_unstorable_text(value: object) -> bool:
    """Check a string, or the strings directly inside a list or dict."""
    if isinstance(value, dict):
        value = [*value.keys(), *value.values()]
    items = value if isinstance(value, list) else [value]
    return any(isinstance(item, str) and UNSTORABLE_CHARACTERS.search(item) for item in items)


def replace_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", text)


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))
