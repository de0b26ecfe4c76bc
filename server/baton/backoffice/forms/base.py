"""The base class and the fields that several back-office forms use."""

from collections.abc import Iterable, Mapping
from enum import StrEnum
from typing import Generic, TypeVar
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, select
from werkzeug.datastructures import MultiDict
from wtforms import Form, SelectChoice, SelectField, StringField
from wtforms.validators import DataRequired, Length

from baton.businesses.models import Business
from baton.core.database import Entity, db

EntityT = TypeVar("EntityT", bound=Entity)
EnumT = TypeVar("EnumT", bound=StrEnum)


class EntityForm(Form, Generic[EntityT]):
    """Edits `entity`, which is None when the form creates one."""

    def __init__(self, formdata: MultiDict[str, str] | None, obj: EntityT | None = None) -> None:
        super().__init__(formdata, obj)
        self.entity = obj

    def has_duplicate(self, model: type[EntityT], *conditions: ColumnElement[bool]) -> bool:
        """Check whether a row other than the edited one matches `conditions`."""
        rows = db.session.scalars(select(model).where(*conditions))
        return any(row is not self.entity for row in rows)


def build_choices(options: Iterable[tuple[object, str]]) -> list[SelectChoice]:
    return [SelectChoice(str(value), label) for value, label in options]


def get_business_choices() -> list[SelectChoice]:
    businesses = db.session.execute(select(Business.id, Business.name).order_by(Business.name))
    return build_choices([("", "Choose a business"), *businesses])


class BusinessPartForm(EntityForm[EntityT]):
    """The business is chosen at creation. A row never moves to another business."""

    business_id = SelectField(
        "Business",
        [DataRequired("Choose a business.")],
        choices=get_business_choices,
        coerce=lambda value: UUID(str(value)) if value else None,
        default=lambda: request.args.get("business_id"),
    )

    def __init__(self, formdata: MultiDict[str, str] | None, obj: EntityT | None = None) -> None:
        super().__init__(formdata, obj)
        if business := getattr(obj, "business", None):
            self.business_id.choices = build_choices([(business.id, business.name)])


def collapse_whitespace(text: str | None) -> str | None:
    return " ".join((text or "").split()) or None


def build_name_field() -> StringField:
    length = Length(2, 80, "Enter a name of %(min)d to %(max)d characters.")
    return StringField("Name", [length], filters=[collapse_whitespace])


def build_enum_field(
    label: str, enum_class: type[EnumT], names: Mapping[EnumT, str], description: str = ""
) -> SelectField:
    return SelectField(
        label, choices=build_choices(names.items()), coerce=enum_class, description=description
    )
