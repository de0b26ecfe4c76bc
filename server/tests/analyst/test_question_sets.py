import pytest

from tests.analyst.scoring import QUESTION_SET_PATHS, grade_case, read_cases


@pytest.mark.parametrize("path", QUESTION_SET_PATHS, ids=lambda path: path.stem)
def test_every_labelled_question_is_parsed_as_labelled(path):
    assert [case["question"] for case in read_cases(path) if grade_case(case) != "right"] == []
