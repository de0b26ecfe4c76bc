from datetime import datetime
from pathlib import Path
from uuid import UUID
from zlib import crc32

from apiflask import APIBlueprint
from flask import Response, render_template, request, send_from_directory
from pydantic import AliasPath, Field
from sqlalchemy import select

from baton.accounts.models import User
from baton.businesses.models import Business
from baton.channels.models import Channel, ChannelLink
from baton.channels.names import CHANNEL_NAMES
from baton.clients.phones import parse_typed_phone
from baton.core.database import db
from baton.core.errors import InvalidInputError
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.media.limits import MAX_INBOUND_BYTES
from dev.graph_api.app import build_file_response, get_fake, get_hosted_file
from dev.graph_api.records import ChannelMessage, Thread
from dev.seed.accounts import ACCOUNTS
from dev.settings import METRO_PORT

FONTS_DIRECTORY = Path(__file__).parents[3] / "assets" / "fonts"
MEDIA_KINDS = {"image", "audio", "video"}

blueprint = APIBlueprint(
    "client_simulator",
    __name__,
    url_prefix="/dev/client",
    template_folder="templates",
    static_folder="static",
    enable_openapi=False,
)


class PageQuery(RequestSchema):
    business_id: UUID | None = None


class SimulatedClient(RequestSchema):
    business_id: UUID
    channel: Channel
    name: str = Field(min_length=1)
    phone: str = ""


class ChatMessage(ResponseSchema):
    id: str
    is_from_client: bool
    kind: str
    text: str | None
    file_id: str | None = Field(None, validation_alias=AliasPath("file", "id"))
    sent_at: datetime


class Chat(ResponseSchema):
    items: list[ChatMessage]


def get_thread(client: SimulatedClient) -> Thread:
    business = db.get_or_404(Business, client.business_id)
    link = db.first_or_404(select(ChannelLink).filter_by(business=business, channel=client.channel))
    if client.channel is Channel.WHATSAPP:
        client_id = parse_typed_phone(client.phone, business.country).removeprefix("+")
    else:
        # These channels have no phones, so the name selects the person.
        client_id = f"7{crc32(client.name.encode()):015}"
    return Thread(client.channel, link.account_id, client_id)


@blueprint.get("")
@blueprint.input(PageQuery, location="query", arg_name="query")
def render_page(query: PageQuery) -> str:
    """Offer the business that `businessId` names, or else the seeded ones."""
    emails = [account["email"] for account in ACCOUNTS.values()]
    seeded_ids = select(User.business_id).where(User.email.in_(emails))
    business_ids = [query.business_id] if query.business_id else seeded_ids
    statement = select(Business).where(Business.id.in_(business_ids)).order_by(Business.name)
    return render_template(
        "client_simulator.html",
        businesses=db.session.scalars(statement).all(),
        channel_names=CHANNEL_NAMES,
        preview_url=f"http://127.0.0.1:{METRO_PORT}/today",
    )


@blueprint.get("/messages")
@blueprint.input(SimulatedClient, location="query", arg_name="client")
@blueprint.output(Chat)
def read_messages(client: SimulatedClient) -> Chat:
    """Return the chat and send read receipts, as opening it on a phone would."""
    fake = get_fake()
    thread = get_thread(client)
    fake.mark_thread_read(thread)
    return Chat(items=[ChatMessage.model_validate(message) for message in fake.threads[thread]])


@blueprint.post("/messages")
@blueprint.input(SimulatedClient, location="query", arg_name="client")
@blueprint.output(ChatMessage, status_code=201)
def send_message(client: SimulatedClient) -> ChatMessage:
    """Take a form with `text`, `file` or both."""
    request.max_content_length = MAX_INBOUND_BYTES
    fake = get_fake()
    text = request.form.get("text", "").strip() or None
    message = ChannelMessage(get_thread(client), text=text, is_from_client=True)
    if file := request.files.get("file"):
        media_kind = file.mimetype.partition("/")[0]
        message.kind = media_kind if media_kind in MEDIA_KINDS else "document"
        message.file = fake.host_file(client.channel, file.read(), file.mimetype)
        message.file_name = file.filename
    elif text is None:
        raise InvalidInputError("text or file is required")
    fake.deliver_to_business(message, client.name)
    return ChatMessage.model_validate(message)


@blueprint.get("/fonts/<file_name>")
def download_font(file_name: str) -> Response:
    return send_from_directory(FONTS_DIRECTORY, file_name)


@blueprint.get("/files/<file_id>")
def download_file(file_id: str) -> Response:
    return build_file_response(get_hosted_file(file_id))
