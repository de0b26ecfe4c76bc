"""Client responses that include bookings. A booking's schema depends on `clients.schemas`."""

from uuid import UUID

from baton.bookings.schemas import BookingSchema
from baton.clients.schemas import ClientConversationSchema, ClientSchema, ClientSummarySchema
from baton.core.schemas import ResponseSchema


class ClientRecordSchema(ClientSchema):
    """`conversations` and `bookings` are ordered latest first."""

    conversations: list[ClientConversationSchema]
    bookings: list[BookingSchema]
    attended_count: int
    no_show_count: int


class MergedClientSchema(ClientRecordSchema):
    """The record that remains after a merge. `duplicateId` is the deleted client's id."""

    duplicate_id: UUID


class ClientListItemSchema(ClientSchema):
    next_booking: BookingSchema | None = None


class ClientPage(ResponseSchema):
    items: list[ClientListItemSchema]
    next_cursor: str | None


class ClientSuggestionSchema(ClientSummarySchema):
    """Without `isExactMatch`, the phone differs by Argentina's mobile 9."""

    is_exact_match: bool
    attended_count: int


class PhoneLookupSchema(ResponseSchema):
    suggestion: ClientSuggestionSchema | None
