"""The SQL condition that finds clients by name or phone."""

import re

from sqlalchemy import ColumnElement, and_, func, or_, true

from baton.clients.models import Client
from baton.clients.phones import extract_dialable_text, normalize_typed_phone

LIKE_METACHARACTERS = re.compile(r"[\\%_]")


def build_name_condition(search: str) -> ColumnElement[bool]:
    """Match names that contain every word of `search`, in any order."""
    escaped_words = LIKE_METACHARACTERS.sub(r"\\\g<0>", search).split()
    patterns = [func.normalize_search_text(f"%{word}%") for word in escaped_words]
    return and_(true(), *(Client.search_name.like(pattern) for pattern in patterns))


def build_client_search_condition(search: str, country: str) -> ColumnElement[bool]:
    """Match `Client` by name or phone, ignoring case, accents and phone punctuation.

    `country` is the business's, for phones typed with a national prefix. The caller scopes the
    query by business. An empty `search` matches every client.
    """
    conditions = [build_name_condition(search)]
    if dialable_text := extract_dialable_text(search):
        conditions.append(Client.phone.like(f"%{dialable_text}%"))
    if phone := normalize_typed_phone(search, country):
        conditions.append(Client.phone == phone)
    return or_(*conditions)
