from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from baton.core.database import BusinessEntity


class AnalystQuery(BusinessEntity):
    __tablename__ = "analyst_queries"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    question: Mapped[str]
    # An `AnalystAnswer`, as it was given.
    answer: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)
    # The `MetricQuery` that a follow-up starts from. Null if the question got no figure.
    metric_query: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
