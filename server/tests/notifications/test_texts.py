import pytest

from baton.conversations.models import EscalationCause
from baton.core.i18n import Language
from baton.messages.models import MessageKind
from baton.notifications.texts import TEXTS

ENGLISH_KEYS = set(TEXTS.templates[Language.ENGLISH])


@pytest.mark.parametrize("language", [Language.PORTUGUESE, Language.SPANISH])
def test_translation_has_every_key(language):
    assert set(TEXTS.templates[language]) == ENGLISH_KEYS


def test_every_message_kind_has_a_text():
    assert {f"message_{kind}" for kind in MessageKind} <= ENGLISH_KEYS


def test_every_escalation_cause_has_a_text():
    assert {f"waiting_{cause}" for cause in EscalationCause} <= ENGLISH_KEYS
