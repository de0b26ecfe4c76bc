"""The schema of scripts.toml, which holds the demo conversations."""

import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from baton.channels.models import Channel

StepKind = Literal[
    "client",
    "client_media",
    "agent",
    "staff",
    "book",
    "book_and_notify",
    "escalate",
    "take_over",
    "note",
    "return",
]


class Script(BaseModel):
    steps: list[tuple[StepKind, str]]


class RoutineScript(Script):
    """Repeated for many generated leads, in proportion to `weight`."""

    weight: int


class FeaturedScript(Script):
    """Used once, for a named client."""

    client_name: str
    client_phone: str | None = None
    client_note: str | None = None
    reminders_opted_out: bool = False
    channel: Channel
    last_step_age_minutes: int


class ScriptFile(BaseModel):
    routine: list[RoutineScript]
    featured: list[FeaturedScript]


SCRIPTS = ScriptFile.model_validate(
    tomllib.loads(Path(__file__).with_name("scripts.toml").read_text(encoding="utf-8"))
)
