from dataclasses import replace

from baton.ads.queries import get_last_spend_day
from baton.analyst.answers.breakdowns import build_breakdown_answer
from baton.analyst.answers.formatter import AnswerFormatter
from baton.analyst.answers.totals import build_overview_answer, build_total_answer
from baton.analyst.schemas import AnalystAnswer
from baton.analyst.types import MetricQuery, RefusalReason, UnanswerableQuestionError
from baton.metrics.definitions import METRIC_DEFINITIONS, SPEND_METRICS
from baton.metrics.periods import CalendarUnit, get_calendar_period
from baton.metrics.schemas import DateRange
from baton.metrics.types import Dimension

SUGGESTED_DIMENSIONS = [
    Dimension.PROFESSIONAL,
    Dimension.CAMPAIGN,
    Dimension.CHANNEL,
    Dimension.WEEKDAY,
]
SUGGESTED_DIMENSION_COUNT = 2
EXAMPLE_KEYS = ["summary_example", "leads_example", "campaign_example"]


def build_answer(
    query: MetricQuery, corrections: dict[str, str], formatter: AnswerFormatter
) -> AnalystAnswer:
    if not formatter.business.ad_account_linked and SPEND_METRICS & set(query.metrics):
        if not query.is_summary:
            raise UnanswerableQuestionError(RefusalReason.ADS_NOT_CONNECTED)
        query = replace(
            query, metrics=tuple(metric for metric in query.metrics if metric not in SPEND_METRICS)
        )

    if query.group_by:
        answer = build_breakdown_answer(query, query.group_by, formatter)
    elif len(query.metrics) > 1:
        answer = build_overview_answer(query, formatter)
    else:
        answer = build_total_answer(query, formatter)
    answer.answer = " ".join([answer.answer, *_list_caveats(query, corrections, formatter)])
    answer.metric = query.metric_name
    answer.group_by = query.group_by
    answer.date_range = DateRange.model_validate(query.period)
    answer.suggestions = _suggest_follow_ups(query, formatter)
    return answer


def build_refusal(error: UnanswerableQuestionError, formatter: AnswerFormatter) -> AnalystAnswer:
    detail = error.detail
    if error.reason is RefusalReason.UNSUPPORTED_DIMENSION:
        detail = formatter.format_text(f"{detail}_name")
    return AnalystAnswer(
        answer=formatter.format_text(f"{error.reason}_refusal", detail=detail),
        suggestions=[formatter.format_text(key) for key in EXAMPLE_KEYS],
    )


def _list_caveats(
    query: MetricQuery, corrections: dict[str, str], formatter: AnswerFormatter
) -> list[str]:
    caveats = [
        formatter.format_text("correction", typed=typed, word=word)
        for typed, word in corrections.items()
    ]
    if query.period.after_time is not None:
        caveats.append(formatter.format_text("after_time", time=f"{query.period.after_time:%H:%M}"))
    if query.period.cutoff_time is not None:
        time = f"{query.period.cutoff_time:%H:%M}"
        caveats.append(formatter.format_text("cutoff_time", time=time))
    if SPEND_METRICS & set(query.metrics):
        last_spend_day = get_last_spend_day(formatter.business)
        if last_spend_day and last_spend_day < query.period.last_day:
            day = formatter.format_date(last_spend_day)
            caveats.append(formatter.format_text("last_spend_day", day=day))
    return caveats


def _suggest_follow_ups(query: MetricQuery, formatter: AnswerFormatter) -> list[str]:
    last_month = get_calendar_period(formatter.local_now.date(), CalendarUnit.MONTH, offset=-1)
    period_key = "this_month_follow_up" if query.period == last_month else "last_month_follow_up"
    if len(query.metrics) > 1:
        return [formatter.format_text(key) for key in (period_key, "campaign_example")]
    dimensions = METRIC_DEFINITIONS[query.metrics[0]].dimensions - {query.group_by, *query.filters}
    dimension_keys = [
        f"{dimension}_follow_up" for dimension in SUGGESTED_DIMENSIONS if dimension in dimensions
    ]
    return [
        formatter.format_text(key)
        for key in [period_key, *dimension_keys[:SUGGESTED_DIMENSION_COUNT]]
    ]
