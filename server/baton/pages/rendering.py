"""Rendering of translated pages."""

from functools import partial

from flask import render_template, request

from baton.core.i18n import Language, TextCatalog

# The OpenID Connect parameter in which the app sends its language.
LANGUAGE_PARAMETER = "ui_locales"
LANGUAGES_BY_PRIMARY_TAG = {language.locale.language: language for language in Language}


def get_request_language() -> Language:
    """Return the language that the URL names, or else the browser's first supported one."""
    for tag in [request.args.get(LANGUAGE_PARAMETER, ""), *request.accept_languages.values()]:
        if language := LANGUAGES_BY_PRIMARY_TAG.get(tag.partition("-")[0].lower()):
            return language
    return Language.ENGLISH


def render_page(template: str, texts: TextCatalog, language: Language, **context: object) -> str:
    """Render `template`, in which `text(key, **values)` translates a key of `texts`."""
    text = partial(texts.format_text, language)
    return render_template(template, language=language, text=text, **context)


def render_message_page(
    name: str, texts: TextCatalog, language: Language, *, button_url: str | None = None
) -> str:
    return render_page("pages/message.html", texts, language, name=name, button_url=button_url)
