from pathlib import Path

from baton.core.i18n import TextCatalog

TEXTS = TextCatalog(Path(__file__).parent)
