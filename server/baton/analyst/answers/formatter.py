"""Writes values, periods and group keys in the language of the question."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path

from babel import Locale, dates, lists, localedata, numbers

from baton.analyst.parsing.names import NamedEntity
from baton.analyst.schemas import AnalystFigure
from baton.analyst.types import MetricQuery
from baton.businesses.models import Business
from baton.core.i18n import Language, TextCatalog
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.dimensions import split_source_key
from baton.metrics.periods import CalendarUnit, Period, get_calendar_period
from baton.metrics.types import Dimension, Metric, MetricUnit, SourceKind

TEXTS = TextCatalog(Path(__file__).parent / "texts")
NO_VALUE = "—"
NAMED_UNITS = {CalendarUnit.DAY, CalendarUnit.WEEK, CalendarUnit.MONTH, CalendarUnit.YEAR}
OFFSET_NAMES = {-1: "last", 0: "this", 1: "next"}
CENT = Decimal("0.01")


@dataclass(frozen=True)
class AnswerFormatter:
    business: Business
    language: Language
    local_now: datetime
    entities: Sequence[NamedEntity]

    @property
    def number_locale(self) -> Locale:
        """The country selects the separators: Mexico writes 1,250.50 and Argentina 1.250,50."""
        name = f"{self.language.locale.language}_{self.business.country}"
        return Locale.parse(name) if localedata.exists(name) else self.language.locale

    def format_text(self, key: str, **values: object) -> str:
        return TEXTS.format_text(self.language, key, **values)

    def format_list(self, items: Sequence[str]) -> str:
        return lists.format_list(items, locale=self.language.locale)

    def format_date(self, day: date) -> str:
        return dates.format_date(day, locale=self.language.locale)

    def format_value(self, value: Decimal | None, unit: MetricUnit) -> str:
        if value is None:
            return NO_VALUE
        locale = self.number_locale
        # Babel rounds half to even, while the app rounds half up.
        rounded_value = value.quantize(CENT, ROUND_HALF_UP)
        match unit:
            case MetricUnit.COUNT:
                return numbers.format_decimal(value, "#,##0.#", locale=locale)
            case MetricUnit.RATE:
                return numbers.format_percent(rounded_value, locale=locale)
            case MetricUnit.MONEY:
                return numbers.format_currency(rounded_value, self.business.currency, locale=locale)
            case MetricUnit.SECONDS:
                return _format_duration(round(value))

    def format_quantity(self, metric: Metric, value: Decimal | None) -> str:
        """Return a noun phrase that says what was counted, such as "3 new leads"."""
        formatted_value = self.format_value(value, METRIC_DEFINITIONS[metric].unit)
        return self.format_text(f"{metric}_quantity", count=value, value=formatted_value)

    def build_figure(self, label: str, value: Decimal | None, unit: MetricUnit) -> AnalystFigure:
        formatted_value = self.format_value(value, unit)
        return AnalystFigure(label=label, value=value, formatted_value=formatted_value)

    def format_scope(self, query: MetricQuery) -> str:
        """Return the period and the filters, such as "this week (Instagram)"."""
        filters = [
            self._format_filter(dimension, keys) for dimension, keys in query.filters.items()
        ]
        period = self.format_period(query.period)
        if query.period.after_time is not None:
            period = self.format_text("remaining_period_phrase", period=period)
        return f"{period} ({'; '.join(filters)})" if filters else period

    def format_period(self, period: Period) -> str:
        """Return an adverbial phrase, such as "in the last 7 days"."""
        if name := self._get_period_name(period):
            return self.format_text(f"{name}_phrase", count=period.day_count)
        if period.unit is CalendarUnit.MONTH:
            month = dates.format_skeleton("yMMMM", period.first_day, locale=self.language.locale)
            return self.format_text("month_phrase", month=month)
        first_day, last_day = self.format_date(period.first_day), self.format_date(period.last_day)
        return self.format_text(
            "date_range_phrase", count=period.day_count, first=first_day, last=last_day
        )

    def format_period_label(self, period: Period) -> str:
        if name := self._get_period_name(period):
            return self.format_text(f"{name}_label", count=period.day_count)
        if period.unit is CalendarUnit.MONTH:
            return self.format_key(Dimension.MONTH, period.first_day.isoformat())
        locale = self.language.locale
        return dates.format_interval(period.first_day, period.last_day, "yMMMd", locale=locale)

    def format_key(self, dimension: Dimension, key: str | None) -> str:
        locale = self.language.locale
        if key is None:
            return self.format_text(f"no_{dimension}")
        match dimension:
            case Dimension.SOURCE:
                kind, name = split_source_key(key)
                return self.format_key(
                    Dimension.CAMPAIGN if kind is SourceKind.AD else Dimension.CHANNEL, name
                )
            case Dimension.CAMPAIGN | Dimension.SERVICE:
                return key or self.format_text("unknown_campaign")
            case Dimension.CHANNEL | Dimension.CREATOR | Dimension.SOURCE_KIND:
                return self.format_text(f"{dimension}_{key}")
            case Dimension.PROFESSIONAL:
                return next(
                    (entity.name for entity in self.entities if entity.key == key), NO_VALUE
                )
            case Dimension.WEEKDAY:
                return str(dates.get_day_names(locale=locale)[int(key) - 1]).capitalize()
            case Dimension.HOUR:
                return f"{int(key):02}:00–{int(key) + 1:02}:00"
            case Dimension.DAY:
                return self._format_day(key, "MMMEd")
            case Dimension.WEEK:
                return self.format_text("week_label", day=self._format_day(key, "MMMd"))
            case Dimension.MONTH:
                return self._format_day(key, "yMMMM")

    def _format_day(self, iso_date: str, skeleton: str) -> str:
        text = dates.format_skeleton(
            skeleton, date.fromisoformat(iso_date), locale=self.language.locale
        )
        return text[0].upper() + text[1:]

    def _format_filter(self, dimension: Dimension, keys: tuple[str, ...]) -> str:
        if dimension is Dimension.HOUR:
            return f"{min(map(int, keys)):02}:00–{max(map(int, keys)) + 1:02}:00"
        return self.format_list([self.format_key(dimension, key) for key in keys])

    def _get_period_name(self, period: Period) -> str | None:
        today = self.local_now.date()
        if period.unit in NAMED_UNITS:
            whole_unit = get_calendar_period(period.first_day, period.unit)
            for offset, offset_name in OFFSET_NAMES.items():
                if whole_unit == get_calendar_period(today, period.unit, offset):
                    return f"{offset_name}_{period.unit}"
        if period.unit is not None or period.day_count == 1:
            return None
        if period.cutoff_time is not None:
            # Only the baseline of a trailing period has a cutoff and no unit.
            return "preceding_days"
        return "trailing_days" if period.last_day == today else None


def _format_duration(seconds: int) -> str:
    """The symbols s, min and h are the same in every supported language."""
    if seconds < 60:
        return f"{seconds} s"
    hours, minutes = divmod((seconds + 30) // 60, 60)
    return " ".join(
        f"{count} {symbol}" for count, symbol in [(hours, "h"), (minutes, "min")] if count
    )
