"""The templates for booking notices and reminders."""

from baton.channels.models import ChannelLink
from baton.messages.content import MessageContent
from baton.templates.models import MessageTemplate, TemplatePurpose
from baton.templates.queries import get_link_templates, has_language
from baton.templates.rendering import build_template_content, get_variable_names

BOOKING_VARIABLE_NAMES = {"client_name", "business_name", "date", "time"}


def find_booking_template(link: ChannelLink, purpose: TemplatePurpose) -> MessageTemplate | None:
    """Return the template in the business's language whose variables Baton can all fill in."""
    candidates = (
        template
        for template in get_link_templates(link)
        if template.name == purpose
        and has_language(template, link.business.locale)
        and BOOKING_VARIABLE_NAMES.issuperset(get_variable_names(template))
    )
    return next(candidates, None)


def build_booking_content(
    template: MessageTemplate, *, client_name: str, date_text: str, time_text: str
) -> MessageContent:
    values = {
        "client_name": client_name,
        "business_name": template.business.name,
        "date": date_text,
        "time": time_text,
    }
    return build_template_content(template, values)
