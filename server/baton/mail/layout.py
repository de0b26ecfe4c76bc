"""The layout of every e-mail, as HTML and as plain text."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from baton.core.i18n import Language

TEMPLATES = Environment(
    loader=PackageLoader("baton.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str


@dataclass(frozen=True)
class EmailFigure:
    label: str
    value: str


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """Every value is plain text, which the HTML layout escapes."""

    language: Language
    subject: str
    heading: str
    paragraphs: Sequence[str]
    figures: Sequence[EmailFigure] = ()
    button: EmailButton | None = None
    footer: str | None = None


def render_html_body(content: EmailContent) -> str:
    return TEMPLATES.get_template("email.html").render(content=content)


def render_text_body(content: EmailContent) -> str:
    return TEMPLATES.get_template("email.txt").render(content=content)
