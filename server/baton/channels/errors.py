"""Classification of Meta's error codes."""

from baton.messages.models import FailureReason

# An entry is a code, or a (code, subcode) pair, which takes precedence over its code alone.
ERROR_CODES: dict[FailureReason, list[int | tuple[int, int | None]]] = {
    FailureReason.CHANNEL_UNAVAILABLE: [
        *[4, 17, 32, 613, 80006, 80007, 130429, 131056],  # Throttled.
        *[2, 1200, 131000, 131016, 131057, 133004],  # Temporary faults.
    ],
    # Meta has returned code 1 for messages that it did deliver.
    FailureReason.OUTCOME_UNKNOWN: [1],
    FailureReason.REPLY_WINDOW_CLOSED: [131047, (10, 2018278), (10, 2534022), (10, 2018065)],
    FailureReason.RECIPIENT_UNREACHABLE: [
        *[130472, 131021, 131026, 131030, 131049, 131050, 131062],
        *[551, (10, 2018108), (100, 2018001), (100, 2534014), (200, 1545041)],
    ],
    FailureReason.MEDIA_REJECTED: [
        *[131052, 131053],
        *[(100, 2018008), (100, 2018047), (100, 2018109), (100, 2018294)],
    ],
    FailureReason.CHANNEL_DISCONNECTED: [0, 102, 190, 131005, (1, 99), (200, 2534041)],
    FailureReason.ACCOUNT_RESTRICTED: [
        *[3, 10, *range(200, 300)],  # The token is valid but lacks a permission.
        *[368, 130497, 131031, 131042, 131045, 131048, (100, 2534029)],
        *[2018300, (10, 2018300), (100, 2534037)],  # Another app owns the thread.
    ],
}
FAILURE_REASONS = {code: reason for reason, codes in ERROR_CODES.items() for code in codes}


class SendError(Exception):
    """The channel did not confirm a message."""

    def __init__(self, reason: FailureReason) -> None:
        super().__init__(f"send failed: {reason}")
        self.reason = reason

    @property
    def is_retryable(self) -> bool:
        """True if nothing was sent and a later attempt may succeed."""
        return self.reason is FailureReason.CHANNEL_UNAVAILABLE


def classify_error_code(code: int | None, subcode: int | None = None) -> FailureReason:
    if code is None:
        return FailureReason.CONTENT_REJECTED
    reason = FAILURE_REASONS.get((code, subcode)) or FAILURE_REASONS.get(code)
    return reason or FailureReason.CONTENT_REJECTED
