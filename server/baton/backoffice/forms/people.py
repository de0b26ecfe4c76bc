"""The forms of business users and provider accounts."""

from pydantic import validate_email
from wtforms import EmailField, Field, Form, PasswordField, ValidationError
from wtforms.validators import EqualTo, Length, StopValidation

from baton.accounts.models import User, UserRole, normalize_email
from baton.accounts.queries import find_user_by_email
from baton.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from baton.backoffice.formatting import LANGUAGE_NAMES
from baton.backoffice.forms.base import (
    BusinessPartForm,
    EntityForm,
    build_enum_field,
    build_name_field,
)
from baton.backoffice.models import ProviderAccount
from baton.core.i18n import Language

ROLE_NAMES = {UserRole.STAFF: "Staff", UserRole.OWNER: "Owner"}


def clean_email(_form: Form, field: Field) -> None:
    """Reduce the field to its address. A pasted `Name <address>` is accepted."""
    try:
        _, address = validate_email((field.data or "").strip().removeprefix("mailto:"))
    except ValueError as error:
        raise StopValidation("Enter one e-mail address, like name@clinic.com.") from error
    if not address.isascii():
        raise StopValidation("Write the address without accents, like joao@clinica.com.")
    field.data = normalize_email(address)


class UserForm(BusinessPartForm[User]):
    name = build_name_field()
    email = EmailField(
        "E-mail", [clean_email], description="They sign in with it, and get their invitation there."
    )
    role = build_enum_field(
        "Role", UserRole, ROLE_NAMES, "Only owners see Results and the Analyst."
    )
    language = build_enum_field(
        "Language", Language, LANGUAGE_NAMES, "For e-mails, until they use the app."
    )

    def validate_email(self, field: EmailField) -> None:
        user = find_user_by_email(str(field.data))
        if user is None or user is self.entity:
            return
        if user.business is not None:
            raise ValidationError(f"{user.name} of {user.business.name} already has this e-mail.")
        # Inviting the e-mail of a removed user restores that user.
        if self.entity is not None:
            raise ValidationError(f"{user.name}, a removed user, already has this e-mail.")


class ProviderAccountForm(EntityForm[ProviderAccount]):
    email = EmailField("E-mail", [clean_email])
    password = PasswordField(
        "New password",
        [
            Length(
                MIN_PASSWORD_LENGTH,
                MAX_PASSWORD_LENGTH,
                "Use a password of %(min)d to %(max)d characters.",
            )
        ],
        description=f"At least {MIN_PASSWORD_LENGTH} characters. Saving signs the account out.",
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField(
        "Repeat the password",
        [EqualTo("password", "The passwords don’t match.")],
        render_kw={"autocomplete": "new-password"},
    )

    def validate_email(self, field: EmailField) -> None:
        if self.has_duplicate(ProviderAccount, ProviderAccount.email == field.data):
            raise ValidationError("A provider account already has this e-mail.")
