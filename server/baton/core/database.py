"""The SQLAlchemy session and the base classes of all models."""

from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import TypeVar, cast
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Select, Text, bindparam, select
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from baton.core.clock import get_current_time
from baton.core.errors import NotFoundError

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=get_enum_values),
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class BusinessEntity(Entity):
    """An entity that belongs to one business."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), sort_order=-1
    )


BusinessEntityT = TypeVar("BusinessEntityT", bound=BusinessEntity)


def get_business_entity(
    model: type[BusinessEntityT], business_id: UUID, entity_id: UUID, *, for_update: bool = False
) -> BusinessEntityT:
    """Return the entity, or raise `NotFoundError` if it is not in the business.

    `for_update` locks the row until the transaction ends and reloads its attributes.
    """
    statement = select_business_entity(model, for_update=for_update)
    entity = db.session.scalar(statement, {"business_id": business_id, "entity_id": entity_id})
    if entity is None:
        raise NotFoundError(model.__name__, entity_id)
    return cast(BusinessEntityT, entity)


# Building a statement costs about as much as running it, so the most frequent ones are cached and
# take their values as bound parameters.
@cache
def select_business_entity(
    model: type[BusinessEntity], *, for_update: bool
) -> Select[BusinessEntity]:
    statement = select(model).where(
        model.business_id == bindparam("business_id"), model.id == bindparam("entity_id")
    )
    if for_update:
        statement = statement.with_for_update(of=model, key_share=True)
        statement = statement.execution_options(populate_existing=True)
    return statement
