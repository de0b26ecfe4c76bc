"""The e-mails that the development server has sent: a page, and JSON for end-to-end tests."""

from apiflask import APIBlueprint
from flask import render_template

from baton.core.schemas import RequestSchema, ResponseSchema
from baton.core.settings import get_settings
from baton.gateways.mail import MailMessage
from dev.mailbox.gateway import FakeMailGateway

blueprint = APIBlueprint(
    "mailbox", __name__, url_prefix="/dev/mail", template_folder="templates", enable_openapi=False
)


class MailboxQuery(RequestSchema):
    recipient: str | None = None


class MailboxMessage(ResponseSchema):
    recipient: str
    subject: str
    text_body: str
    html_body: str


class Mailbox(ResponseSchema):
    items: list[MailboxMessage]


def find_messages(recipient: str | None) -> list[MailMessage]:
    messages = FakeMailGateway(get_settings().redis_url).list_messages()
    return [message for message in messages if recipient in (None, message.recipient)]


@blueprint.get("")
@blueprint.input(MailboxQuery, location="query", arg_name="query")
def render_page(query: MailboxQuery) -> str:
    return render_template("mailbox.html", messages=find_messages(query.recipient))


@blueprint.get("/messages")
@blueprint.input(MailboxQuery, location="query", arg_name="query")
@blueprint.output(Mailbox)
def list_messages(query: MailboxQuery) -> Mailbox:
    return Mailbox.model_validate({"items": find_messages(query.recipient)})
