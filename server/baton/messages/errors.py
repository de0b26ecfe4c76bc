from baton.core.errors import ConflictError, InvalidInputError
from baton.messages.text_limits import TextLengthUnit


class TextTooLongError(InvalidInputError):
    code = "text_too_long"

    def __init__(self, length: int, limit: int, unit: TextLengthUnit) -> None:
        super().__init__(
            f"text length ({length}) exceeds the channel's limit of {limit} {unit}",
            {"limit": limit, "unit": unit},
        )


class ReplyWindowClosedError(ConflictError):
    code = "reply_window_closed"

    def __init__(self) -> None:
        super().__init__("the conversation's reply window has closed")


class MessageNotFailedError(ConflictError):
    code = "message_not_failed"


class MessageNotRetryableError(ConflictError):
    code = "message_not_retryable"


class MessageKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
