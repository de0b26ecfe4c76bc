"""Scores the question parser on labelled sets: `python -m tests.analyst.scoring [FILE...]`."""

import csv
import sys
from collections import Counter
from dataclasses import replace
from pathlib import Path

from baton.analyst.types import UnanswerableQuestionError
from tests.support.analyst import CONTEXT, parse_text

QUESTION_SET_PATHS = sorted((Path(__file__).parent / "question_sets").glob("*.tsv"))
FOLLOW_UP_SEPARATOR = " >> "

# A period in progress ends today or, for scheduled bookings, on its last day.
NAMED_PERIODS = {
    "today": "2027-02-10..2027-02-10",
    "yesterday": "2027-02-09..2027-02-09",
    "tomorrow": "2027-02-11..2027-02-11",
    "this_week": "2027-02-08..2027-02-10|2027-02-08..2027-02-14",
    "last_week": "2027-02-01..2027-02-07",
    "next_week": "2027-02-15..2027-02-21",
    "this_month": "2027-02-01..2027-02-10|2027-02-01..2027-02-28",
    "last_month": "2027-01-01..2027-01-31",
    "next_month": "2027-03-01..2027-03-31",
    "this_year": "2027-01-01..2027-02-10|2027-01-01..2027-12-31",
    "last_year": "2026-01-01..2026-12-31",
    "last_7_days": "2027-02-04..2027-02-10",
    "last_30_days": "2027-01-12..2027-02-10",
}


def read_cases(path):
    lines = path.read_text(encoding="utf-8").splitlines()
    rows = (line for line in lines if not line.startswith("#"))
    return list(csv.DictReader(rows, delimiter="\t", quoting=csv.QUOTE_NONE))


def describe_question(question):
    """Return the parser's result in the columns of a question set."""
    query = None
    try:
        for text in question.split(FOLLOW_UP_SEPARATOR):
            query = parse_text(text, replace(CONTEXT, previous_query=query))
    except UnanswerableQuestionError as error:
        return {"metric": "none", "reason": str(error)}
    filters = sorted(
        f"{dimension}={'+'.join(sorted(keys))}" for dimension, keys in query.filters.items()
    )
    return {
        "metric": str(query.metric_name),
        "group_by": str(query.group_by or "-"),
        "period": f"{query.period.first_day}..{query.period.last_day}",
        "filters": ",".join(filters) or "-",
    }


def grade_case(case):
    """Return "right", "declined" (no figure where one is expected) or "wrong" (a wrong figure)."""
    actual = describe_question(case["question"])
    if actual["metric"] == "none":
        return "right" if "none" in case["metric"].split("|") else "declined"
    periods = "|".join(NAMED_PERIODS.get(label, label) for label in case["period"].split("|"))
    expected = case | {"period": actual["period"] if periods == "-" else periods}
    columns = actual.keys() & expected.keys()
    is_right = all(actual[column] in expected[column].split("|") for column in columns)
    return "right" if is_right else "wrong"


def print_scores(paths):
    for path in paths:
        grades = Counter()
        for case in read_cases(path):
            grade = grade_case(case)
            grades[grade] += 1
            if grade != "right":
                print(f"  {grade}: {case['question']} -> {describe_question(case['question'])}")
        scores = [
            f"{grades[grade]} {grade} ({grades[grade] / grades.total():.1%})"
            for grade in ("right", "declined", "wrong")
        ]
        print(f"{path.name}: {grades.total()} questions, {', '.join(scores)}")


if __name__ == "__main__":
    print_scores([Path(argument) for argument in sys.argv[1:]] or QUESTION_SET_PATHS)
