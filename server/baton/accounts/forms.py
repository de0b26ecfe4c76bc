"""The forms of the account pages."""

from flask import request
from wtforms import EmailField, Form, PasswordField, ValidationError

from baton.accounts.schemas import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from baton.accounts.texts import TEXTS
from baton.core.i18n import Language


class TranslatedForm(Form):
    """Reads the request's form data, and reports errors in `language`."""

    def __init__(self, language: Language) -> None:
        super().__init__(request.form)
        self.language = language

    def validate_on_submit(self) -> bool:
        return request.method == "POST" and self.validate()

    def build_error(self, text_key: str, **values: object) -> ValidationError:
        return ValidationError(TEXTS.format_text(self.language, text_key, **values))

    def add_form_error(self, text_key: str) -> None:
        self.form_errors.append(TEXTS.format_text(self.language, text_key))


class EmailForm(TranslatedForm):
    email = EmailField(default="")

    def validate_email(self, field: EmailField) -> None:
        if not field.data or "@" not in field.data or len(field.data) > MAX_EMAIL_LENGTH:
            raise self.build_error("email_invalid")


class SignInForm(EmailForm):
    password = PasswordField(default="")

    def validate_password(self, field: PasswordField) -> None:
        if not field.data:
            raise self.build_error("password_required")


class NewPasswordForm(TranslatedForm):
    password = PasswordField(default="")
    confirmation = PasswordField(default="")

    def validate_password(self, field: PasswordField) -> None:
        if not field.data or len(field.data) < MIN_PASSWORD_LENGTH:
            raise self.build_error("password_minimum", length=MIN_PASSWORD_LENGTH)
        if len(field.data) > MAX_PASSWORD_LENGTH:
            raise self.build_error("password_maximum", length=MAX_PASSWORD_LENGTH)

    def validate_confirmation(self, field: PasswordField) -> None:
        if field.data != self.password.data:
            raise self.build_error("password_mismatch")
