import pytest

from baton.core.i18n import Language
from baton.templates.booking_notices import build_booking_content, find_booking_template
from baton.templates.models import TemplatePurpose
from dev.graph_api.templates import Template
from tests.support.factories import get_channel_link


def find_reminder_template(business):
    return find_booking_template(get_channel_link(business), TemplatePurpose.BOOKING_REMINDER)


def test_booking_content_has_the_client_business_date_and_time(business, sync_templates):
    sync_templates()

    content = build_booking_content(
        find_reminder_template(business),
        client_name="Marina",
        date_text="11 Feb",
        time_text="10:00",
    )

    assert content.text.startswith(
        "Hi Marina, this is a reminder of your appointment at Aurora Clinic on 11 Feb at 10:00."
    )


def test_regional_variant_serves_the_business_language(business, fake_graph_api, sync_templates):
    business.locale = Language.SPANISH
    fake_graph_api.templates = [Template("booking_reminder", "es_MX", "Hasta el {{date}}")]
    sync_templates()

    assert find_reminder_template(business).language == "es_MX"


@pytest.mark.parametrize(
    "template",
    [
        Template("booking_reminder", "pt_BR", "Até {{date}}"),
        Template("booking_reminder", "en", "See you on {{1}}"),
    ],
    ids=["another language", "unknown variable"],
)
def test_unusable_template_is_not_found(business, fake_graph_api, sync_templates, template):
    fake_graph_api.templates = [template]
    sync_templates()

    assert find_reminder_template(business) is None
