"""Builds the responses that combine a client with its bookings and conversations."""

from baton.bookings.models import BookingStatus
from baton.bookings.queries import (
    count_client_bookings_by_status,
    get_client_bookings,
    get_next_booking_by_client,
)
from baton.bookings.schemas import BookingSchema
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.clients.phones import get_ambiguous_variant, normalize_typed_phone
from baton.clients.queries import find_client_by_phone, get_client_conversations, search_clients
from baton.clients.record_schemas import (
    ClientListItemSchema,
    ClientPage,
    ClientRecordSchema,
    ClientSuggestionSchema,
)
from baton.clients.schemas import ClientConversationSchema, ClientSchema


def build_client_record(client: Client) -> ClientRecordSchema:
    booking_counts = count_client_bookings_by_status(client)
    conversations = get_client_conversations(client)
    return ClientRecordSchema(
        **dict(ClientSchema.model_validate(client)),
        conversations=[ClientConversationSchema.model_validate(row) for row in conversations],
        bookings=[BookingSchema.model_validate(row) for row in get_client_bookings(client)],
        attended_count=booking_counts[BookingStatus.ATTENDED],
        no_show_count=booking_counts[BookingStatus.NO_SHOW],
    )


def build_client_page(business: Business, search: str, cursor: str | None) -> ClientPage:
    clients, next_cursor = search_clients(business, search, cursor)
    next_bookings = get_next_booking_by_client(clients)
    items = [ClientListItemSchema.model_validate(client) for client in clients]
    for item in items:
        if next_booking := next_bookings.get(item.id):
            item.next_booking = BookingSchema.model_validate(next_booking)
    return ClientPage(items=items, next_cursor=next_cursor)


def build_client_suggestion(business: Business, typed_phone: str) -> ClientSuggestionSchema | None:
    """Suggest the client who has `typed_phone`, else the one who has its ambiguous variant."""
    phone = normalize_typed_phone(typed_phone, business.country)
    if phone is None:
        return None
    client = find_client_by_phone(business.id, phone)
    if client is None and (variant := get_ambiguous_variant(phone)):
        client = find_client_by_phone(business.id, variant)
    if client is None:
        return None
    return ClientSuggestionSchema(
        id=client.id,
        name=client.name,
        phone=client.phone,
        is_exact_match=client.phone == phone,
        attended_count=count_client_bookings_by_status(client)[BookingStatus.ATTENDED],
    )
