"""The SQL expression of each dimension's key."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    Text,
    case,
    cast,
    extract,
    func,
)

from baton.ads.models import Ad, AdSpendDay
from baton.bookings.models import Booking
from baton.clients.models import Client
from baton.conversations.models import Conversation
from baton.metrics.types import Dimension, SourceKind

DimensionKeys = Mapping[Dimension, SQLColumnExpression[object]]

DATE_DIMENSIONS = {Dimension.DAY, Dimension.WEEK, Dimension.MONTH, Dimension.WEEKDAY}
TIME_DIMENSIONS = {*DATE_DIMENSIONS, Dimension.HOUR}

IS_FROM_AD = Client.ad_id.is_not(None)
IS_FROM_CHANNEL = Client.source_channel.is_not(None)

CLIENT_KEYS: DimensionKeys = {
    Dimension.SOURCE: case(
        (IS_FROM_AD, func.concat(f"{SourceKind.AD}:", Ad.campaign)),
        (IS_FROM_CHANNEL, func.concat(f"{SourceKind.CHANNEL}:", Client.source_channel)),
    ),
    Dimension.SOURCE_KIND: case(
        (IS_FROM_AD, SourceKind.AD.value), (IS_FROM_CHANNEL, SourceKind.CHANNEL.value)
    ),
    Dimension.CAMPAIGN: case((IS_FROM_AD, func.coalesce(Ad.campaign, ""))),
    Dimension.CHANNEL: Client.source_channel,
}
BOOKING_KEYS: DimensionKeys = {
    **CLIENT_KEYS,
    Dimension.PROFESSIONAL: Booking.professional_id,
    Dimension.SERVICE: Booking.service,
    Dimension.CREATOR: Booking.created_by,
}
CONVERSATION_KEYS: DimensionKeys = {**CLIENT_KEYS, Dimension.CHANNEL: Conversation.channel}
SPEND_KEYS: DimensionKeys = {Dimension.CAMPAIGN: AdSpendDay.campaign}


def build_time_key(
    dimension: Dimension, local_time: SQLColumnExpression[date]
) -> ColumnElement[str]:
    if dimension is Dimension.WEEKDAY:
        return cast(cast(extract("isodow", local_time), Integer), Text)
    if dimension is Dimension.HOUR:
        return cast(cast(extract("hour", local_time), Integer), Text)
    return cast(cast(func.date_trunc(dimension.value, local_time), Date), Text)


def split_source_key(key: str) -> tuple[SourceKind, str]:
    kind, _, name = key.partition(":")
    return SourceKind(kind), name
