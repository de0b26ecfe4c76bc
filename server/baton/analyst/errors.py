from baton.core.errors import RateLimitError


class QuestionLimitReachedError(RateLimitError):
    code = "question_limit_reached"

    def __init__(self, limit: int) -> None:
        super().__init__(f"the limit of {limit} questions per day is reached", {"limit": limit})
