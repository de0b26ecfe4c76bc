from collections.abc import Mapping
from zoneinfo import available_timezones

from babel.numbers import get_territory_currencies
from flask_wtf.file import FileField, FileRequired
from phonenumbers import SUPPORTED_REGIONS
from pydantic import HttpUrl
from wtforms import BooleanField, Form, SelectField, URLField, ValidationError
from wtforms.validators import InputRequired, Optional

from baton.ads.models import AdSpendDay
from baton.backoffice.formatting import LANGUAGE_NAMES
from baton.backoffice.forms.base import (
    EntityForm,
    build_choices,
    build_enum_field,
    build_name_field,
    collapse_whitespace,
)
from baton.backoffice.queries import count_rows
from baton.businesses.models import Business
from baton.core.i18n import Language
from baton.core.text import fold_text

ENGLISH = Language.ENGLISH.locale
TIMEZONE_AREAS = {
    "Africa",
    "America",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
}
COUNTRY_NAMES = {code: ENGLISH.territories[code] for code in SUPPORTED_REGIONS}
CURRENCY_NAMES = {
    code: f"{code} · {ENGLISH.currencies.get(code, code)}"
    for country in SUPPORTED_REGIONS
    for code in get_territory_currencies(country)
}
# The city comes first, so that typing it in the open list selects it.
TIMEZONE_NAMES = {
    key: f"{key.split('/')[-1].replace('_', ' ')} · {key}"
    for key in available_timezones()
    if key.split("/")[0] in TIMEZONE_AREAS
}


def build_code_field(label: str, names: Mapping[str, str], description: str) -> SelectField:
    prompt = f"Choose a {label.lower()}"
    choices = [("", prompt), *sorted(names.items(), key=lambda choice: fold_text(choice[1]))]
    return SelectField(
        label,
        [InputRequired(f"{prompt}.")],
        choices=build_choices(choices),
        description=description,
    )


class BusinessForm(EntityForm[Business]):
    name = build_name_field()
    country = build_code_field("Country", COUNTRY_NAMES, "For phones typed without a country code.")
    timezone = build_code_field("Timezone", TIMEZONE_NAMES, "The app shows every time in it.")
    currency = build_code_field("Currency", CURRENCY_NAMES, "The currency of the ad account.")
    locale = build_enum_field(
        "Language",
        Language,
        LANGUAGE_NAMES,
        "For the confirmations and reminders that clients get.",
    )
    agent_url = URLField(
        "Agent URL",
        [Optional()],
        filters=[collapse_whitespace],
        description="Where Baton posts the agent’s events. You can add it later.",
    )
    ad_account_linked = BooleanField(
        "Ad account is linked",
        description="Shows ad spend and cost per lead in Results. An upload turns it on.",
    )
    reminders_enabled = BooleanField(
        "Send booking reminders", description="The owner can also change this in the app."
    )

    def validate_currency(self, field: SelectField) -> None:
        if self.entity and count_rows(
            AdSpendDay.business_id == self.entity.id, AdSpendDay.currency != field.data
        ):
            raise ValidationError(
                f"The currency can’t change: ad spend is recorded in {self.entity.currency}."
            )

    def validate_agent_url(self, field: URLField) -> None:
        try:
            field.data = str(HttpUrl(str(field.data)))
        except ValueError as error:
            raise ValidationError(
                "Enter the whole address, like https://agent.example.com/events."
            ) from error


class AdSpendForm(Form):
    file = FileField(
        "CSV file",
        [FileRequired("Choose a file.")],
        description="Up to 20 MB. Include the Ad ID column, so that leads match their campaign.",
        render_kw={"accept": ".csv,.tsv,.txt"},
    )
    date_order = SelectField(
        "Date order",
        choices=build_choices(
            [
                ("", "Detect from the file"),
                ("DMY", "Day first (31/01/2027)"),
                ("MDY", "Month first (01/31/2027)"),
            ]
        ),
        default="",
        description="Needed only when every date could be read both ways.",
    )
