"""Display values, shared by the list columns and the templates."""

from collections.abc import Sequence
from datetime import UTC, datetime
from itertools import groupby

from markupsafe import Markup

from baton.accounts.models import User
from baton.channels.models import ChannelLink
from baton.core.i18n import Language
from baton.professionals.models import Professional, WorkInterval

LANGUAGE_NAMES = {language: str(language.locale.english_name) for language in Language}
WEEKDAY_NAMES = dict(
    enumerate(["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"], 1)
)


def render_tag(label: str, tone: str) -> Markup:
    return Markup('<span class="tag tone-{}">{}</span>').format(tone, label)


def render_user_status(user: User) -> Markup:
    if user.business_id is None:
        return render_tag("Removed", "neutral")
    if user.password_hash is None:
        return render_tag("Invited", "warning")
    return render_tag("Active", "success")


def render_professional_status(professional: Professional) -> Markup:
    if professional.active:
        return render_tag("Active", "success")
    return render_tag("Inactive", "neutral")


def render_link_status(link: ChannelLink) -> Markup:
    if link.is_connected:
        return render_tag("Linked", "success")
    return render_tag("Token rejected", "danger")


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%d %H:%M} UTC"


def format_day_hours(work_hours: Sequence[WorkInterval], weekday: int) -> str:
    return ", ".join(
        f"{interval.start:%H:%M}–{interval.end:%H:%M}"
        for interval in work_hours
        if interval.weekday == weekday
    )


def format_work_hours(professional: Professional) -> str:
    """Join consecutive days that have equal hours."""
    parts = []
    for hours, weekdays in groupby(
        WEEKDAY_NAMES, key=lambda weekday: format_day_hours(professional.work_hours, weekday)
    ):
        names = [WEEKDAY_NAMES[weekday][:3] for weekday in weekdays]
        days = names[0] if len(names) == 1 else f"{names[0]}–{names[-1]}"
        if hours:
            parts.append(f"{days} {hours}")
    return " · ".join(parts) or "No working hours"
