"""Selects the metrics that a question asks for, using `metric_rules.toml`."""

import tomllib
from dataclasses import dataclass
from functools import cache
from itertools import groupby
from pathlib import Path

from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts
from baton.metrics.types import Metric

RULES_PATH = Path(__file__).with_suffix(".toml")
SEPARATORS = {Concept.AND, Concept.COMPARE}
GROUP_CONCEPTS = {
    Concept.AD,
    Concept.CAMPAIGN,
    Concept.CHANNEL,
    Concept.ORGANIC,
    Concept.PROFESSIONAL,
    Concept.SERVICE,
}


@dataclass(frozen=True)
class MetricSelection:
    metrics: tuple[Metric, ...]
    is_inverse: bool = False


@dataclass(frozen=True)
class MetricRule:
    selection: MetricSelection
    required_concepts: set[Concept]
    allowed_subjects: set[Concept]

    def matches(self, concepts: set[Concept]) -> bool:
        other_subjects = concepts & SUBJECTS - self.required_concepts
        return self.required_concepts <= concepts and other_subjects <= self.allowed_subjects


def select_metrics(terms: list[Term]) -> MetricSelection | None:
    """Return one metric per clause of "leads and cancellations", or else the question's metric."""
    clauses = [
        get_concepts(list(clause))
        for is_separator, clause in groupby(terms, lambda term: term.concept in SEPARATORS)
        if not is_separator
    ]
    if _repeats_subject_per_group(terms, clauses):
        return _apply_rules(get_concepts(terms))
    selection = _select_metric_per_clause(clauses) or _apply_rules(get_concepts(terms))
    if selection is None and Concept.AND in get_concepts(terms):
        # In "leads, bookings and no-shows", each subject is a clause.
        return _select_metric_per_clause([{term.concept} for term in terms])
    return selection


def _repeats_subject_per_group(terms: list[Term], clauses: list[set[Concept]]) -> bool:
    """Detect one metric for two groups: "do ad leads convert better than organic leads?"."""
    groups = {(term.concept, term.value) for term in terms if term.concept in GROUP_CONCEPTS}
    subject_clauses = [clause for clause in clauses if clause & SUBJECTS]
    subjects = get_concepts(terms) & SUBJECTS - GROUP_CONCEPTS
    return (
        len(groups) == len(subject_clauses) > 1
        and all(clause & GROUP_CONCEPTS for clause in subject_clauses)
        and subjects <= subject_clauses[0]
    )


def _select_metric_per_clause(clauses: list[set[Concept]]) -> MetricSelection | None:
    selections = [_apply_rules(clause) for clause in clauses if clause & SUBJECTS]
    metrics = [selection.metrics[0] for selection in selections if selection]
    return MetricSelection(tuple(metrics)) if len(set(metrics)) == len(selections) > 1 else None


def _apply_rules(concepts: set[Concept]) -> MetricSelection | None:
    return next((rule.selection for rule in _load_rules() if rule.matches(concepts)), None)


@cache
def _load_rules() -> list[MetricRule]:
    with RULES_PATH.open("rb") as file:
        entries = tomllib.load(file)["rules"]
    return [
        MetricRule(
            MetricSelection(tuple(map(Metric, entry["metrics"])), entry.get("is_inverse", False)),
            required_concepts=set(map(Concept, requirement.split())),
            allowed_subjects=set(map(Concept, entry["allows"].split())),
        )
        for entry in entries
        for requirement in entry["requires"]
    ]
