"""Extracts the filters, grouping and ranking of a question."""

from collections import defaultdict
from itertools import pairwise

from baton.analyst.parsing.terms import Concept, Term, get_concepts
from baton.analyst.types import Ranking, RefusalReason, UnanswerableQuestionError
from baton.metrics.definitions import METRIC_DEFINITIONS, SPEND_METRICS
from baton.metrics.types import Dimension, Metric, SourceKind

DIMENSIONS_BY_CONCEPT = {
    Concept.SOURCE: Dimension.SOURCE,
    Concept.CAMPAIGN: Dimension.CAMPAIGN,
    Concept.CHANNEL: Dimension.CHANNEL,
    Concept.PROFESSIONAL: Dimension.PROFESSIONAL,
    Concept.SERVICE: Dimension.SERVICE,
    Concept.WEEKDAY: Dimension.WEEKDAY,
    Concept.HOUR: Dimension.HOUR,
}
DIMENSIONS_BY_UNIT = {"day": Dimension.DAY, "week": Dimension.WEEK, "month": Dimension.MONTH}
WHERE_DIMENSIONS = {
    Metric.CONVERSATION_COUNT: Dimension.CHANNEL,
    Metric.AD_SPEND: Dimension.CAMPAIGN,
    Metric.COST_PER_LEAD: Dimension.CAMPAIGN,
}
INVERSE_RANKINGS = {Ranking.HIGHEST: Ranking.LOWEST, Ranking.LOWEST: Ranking.HIGHEST}


def parse_filters(
    terms: list[Term], metrics: tuple[Metric, ...]
) -> dict[Dimension, tuple[str, ...]]:
    has_creator = all(
        Dimension.CREATOR in METRIC_DEFINITIONS[metric].dimensions for metric in metrics
    )
    is_spend = bool(metrics) and set(metrics) <= SPEND_METRICS
    keys: dict[Dimension, list[str]] = defaultdict(list)
    for term in terms:
        match term:
            case Term(Concept.CHANNEL) if is_spend and Concept.FACEBOOK in get_concepts(terms):
                continue
            case Term(Concept.WEEKDAY | Concept.HOUR, value) if value:
                first, _, last = value.partition("-")
                numbers = range(int(first), int(last or first) + 1)
                keys[DIMENSIONS_BY_CONCEPT[term.concept]] += map(str, numbers)
            case Term(concept, value) if value and concept in DIMENSIONS_BY_CONCEPT:
                keys[DIMENSIONS_BY_CONCEPT[concept]].append(value)
            case Term(Concept.AD) if not is_spend:
                keys[Dimension.SOURCE_KIND].append(SourceKind.AD)
            case Term(Concept.ORGANIC):
                keys[Dimension.SOURCE_KIND].append(SourceKind.CHANNEL)
            case Term(Concept.AGENT | Concept.STAFF) if has_creator:
                keys[Dimension.CREATOR].append(term.concept.value)
            case Term(Concept.ALONE) if has_creator and Concept.STAFF not in get_concepts(terms):
                keys[Dimension.CREATOR].append(Concept.AGENT.value)
    if Dimension.CAMPAIGN in keys and keys.get(Dimension.SOURCE_KIND) == [SourceKind.AD]:
        del keys[Dimension.SOURCE_KIND]
    return {dimension: tuple(dict.fromkeys(values)) for dimension, values in keys.items()}


def parse_grouping(
    terms: list[Term],
    filters: dict[Dimension, tuple[str, ...]],
    metrics: tuple[Metric, ...],
    *,
    is_habitual: bool,
) -> Dimension | None:
    """`is_habitual` reads "our busiest day" as a day of the week instead of a date."""
    concepts = get_concepts(terms)
    named_dimensions = {
        DIMENSIONS_BY_CONCEPT[term.concept]
        for term in terms
        if term.concept in DIMENSIONS_BY_CONCEPT and not term.value
    }
    # "The WhatsApp channel" is a filter; "WhatsApp or Instagram" is a breakdown.
    dimensions = {
        dimension for dimension in named_dimensions if len(filters.get(dimension, ())) != 1
    }
    dimensions |= {
        dimension
        for dimension, keys in filters.items()
        if len(keys) > 1 and _count_filter_terms(terms, dimension) != 1
    }
    for term in terms:
        if term.concept is Concept.UNIT:
            dimensions.add(_get_unit_dimension(term, is_habitual and Concept.PER not in concepts))
    if len(dimensions) > 1:
        dimensions.discard(Dimension.SOURCE)
    if len(dimensions) > 1:
        raise UnanswerableQuestionError(RefusalReason.TOO_COMPLEX)
    if dimensions == {Dimension.SOURCE} and Concept.WHERE in concepts and metrics:
        return WHERE_DIMENSIONS.get(metrics[0], Dimension.SOURCE)
    return dimensions.pop() if dimensions else _get_implied_grouping(concepts, metrics)


def _count_filter_terms(terms: list[Term], dimension: Dimension) -> int:
    return sum(DIMENSIONS_BY_CONCEPT.get(term.concept) is dimension for term in terms)


def _get_unit_dimension(term: Term, prefers_weekday: bool) -> Dimension:
    if term.value not in DIMENSIONS_BY_UNIT:
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, term.text)
    dimension = DIMENSIONS_BY_UNIT[term.value]
    return Dimension.WEEKDAY if dimension is Dimension.DAY and prefers_weekday else dimension


def _get_implied_grouping(concepts: set[Concept], metrics: tuple[Metric, ...]) -> Dimension | None:
    if not concepts & {Concept.RANK, Concept.AVERAGE}:
        asks_date = Concept.WHEN in concepts and not concepts & {Concept.DURATION, Concept.HOW_MANY}
        asks_names = Concept.WHO in concepts and not concepts & {Concept.HOW_MANY, Concept.RATE}
        if asks_date or asks_names:
            raise UnanswerableQuestionError(RefusalReason.INDIVIDUAL)
        return None
    if Concept.WHO in concepts:
        return Dimension.PROFESSIONAL
    if Concept.WHEN in concepts and (Concept.RANK in concepts or Concept.DURATION not in concepts):
        is_about_messages = bool({Metric.CONVERSATION_COUNT, Metric.LEAD_COUNT} & set(metrics))
        return Dimension.HOUR if is_about_messages else Dimension.WEEKDAY
    return None


def parse_ranking(terms: list[Term], *, is_inverse: bool) -> Ranking | None:
    rankings = [Ranking(term.value) for term in terms if term.concept is Concept.RANK]
    if not rankings:
        return None
    # In "the top campaigns with the lowest cost", the last word gives the direction.
    return INVERSE_RANKINGS.get(rankings[-1], rankings[-1]) if is_inverse else rankings[-1]


def extract_group_limit(terms: list[Term]) -> tuple[int | None, list[Term]]:
    """Return the number of "top 3" or "the 3 best", and the other terms."""
    for index, pair in enumerate(pairwise(terms)):
        match pair:
            case (Term(Concept.NUMBER) as number, Term(Concept.RANK) as rank) | (
                Term(Concept.RANK) as rank,
                Term(Concept.NUMBER) as number,
            ):
                return int(number.value), [*terms[:index], rank, *terms[index + 2 :]]
    return None, terms
