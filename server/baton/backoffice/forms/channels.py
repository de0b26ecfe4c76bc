import re

from wtforms import BooleanField, PasswordField, SelectField, StringField, ValidationError

from baton.backoffice.forms.base import BusinessPartForm, build_enum_field, collapse_whitespace
from baton.channels.models import Channel, ChannelLink
from baton.channels.names import CHANNEL_NAMES

META_ID_PATTERN = re.compile(r"[0-9]{5,30}")
# Phone number ids have 15 or more digits.
PHONE_PATTERN = re.compile(r"\+.*|(?:[ ().-]*[0-9]){8,13}")
ACCESS_TOKEN_PATTERN = re.compile(r"[\w|.-]+", re.ASCII)


def clean_access_token(text: str | None) -> str:
    return (text or "").strip().strip("\"'").removeprefix("Bearer ")


class StoredSecretField(PasswordField):
    """Is never rendered with a value. Left empty, it keeps the stored one."""

    def populate_obj(self, obj: object, name: str) -> None:
        if self.data:
            super().populate_obj(obj, name)


class ChannelLinkForm(BusinessPartForm[ChannelLink]):
    channel = build_enum_field("Channel", Channel, CHANNEL_NAMES)
    account_id = StringField(
        "Account ID",
        filters=[collapse_whitespace],
        description="WhatsApp: the phone number ID. Instagram: the professional account ID. "
        "Messenger: the Page ID.",
    )
    whatsapp_business_account_id = StringField(
        "WhatsApp Business Account ID",
        filters=[collapse_whitespace],
        description="WhatsApp only. Baton reads the approved message templates from it.",
    )
    access_token = StoredSecretField(
        "Access token",
        filters=[clean_access_token],
        description="Stored encrypted and never shown again. Left empty, the stored one is kept.",
        render_kw={"autocomplete": "new-password"},
    )
    is_human_agent_approved = BooleanField(
        "Meta has approved the Human Agent feature",
        description="Instagram and Messenger only. Staff can reply for 7 days instead of 24 hours.",
    )

    @property
    def is_whatsapp(self) -> bool:
        return self.channel.data is Channel.WHATSAPP

    def validate_channel(self, field: SelectField) -> None:
        if self.entity and self.entity.channel != field.data:
            raise ValidationError("The channel can’t change. Link the other channel separately.")

    def validate_account_id(self, field: StringField) -> None:
        if self.is_whatsapp and PHONE_PATTERN.fullmatch(field.data or ""):
            raise ValidationError(
                "This looks like a phone number. Enter its phone number ID, "
                "from WhatsApp > API Setup in the Meta app."
            )
        if not META_ID_PATTERN.fullmatch(field.data or ""):
            raise ValidationError("Enter the numeric ID, not a name or a link.")
        if self.has_duplicate(
            ChannelLink,
            ChannelLink.channel == self.channel.data,
            ChannelLink.account_id == field.data,
        ):
            raise ValidationError("This account is already linked to a business.")

    def validate_whatsapp_business_account_id(self, field: StringField) -> None:
        if not self.is_whatsapp:
            if field.data:
                raise ValidationError("Leave this empty for Instagram and Messenger.")
        elif not META_ID_PATTERN.fullmatch(field.data or ""):
            raise ValidationError("Enter the numeric ID from WhatsApp > API Setup in the Meta app.")
        elif field.data == self.account_id.data:
            raise ValidationError("This is the phone number ID. The account has a different ID.")

    def validate_access_token(self, field: StoredSecretField) -> None:
        if not field.data and self.entity is None:
            raise ValidationError("Paste the access token.")
        if field.data and not ACCESS_TOKEN_PATTERN.fullmatch(field.data):
            raise ValidationError("This has spaces or was shortened. Copy the whole token again.")

    def validate_is_human_agent_approved(self, field: BooleanField) -> None:
        if field.data and self.is_whatsapp:
            raise ValidationError("WhatsApp has no Human Agent feature.")
