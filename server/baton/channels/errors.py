"""Classification of Meta's error codes."""

from baton.messages.models import FailureReason

THROTTLING_CODES = [4, 17, 32, 613, 80001, 80002, 80006, 80007, 130429, 131056]
TEMPORARY_FAULT_CODES = [2, 1200, 131000, 131016, 131057, 133004]
# The token is valid, but lacks a permission.
PERMISSION_CODES = [3, 10, *range(200, 300)]
RESTRICTION_CODES = [368, 130497, 131031, 131037, 131042, 131045, 131048, 131064, 2018300]
RECIPIENT_CODES = [551, 130403, 130472, 131021, 131026, 131030, 131049, 131050]

CODES = {
    FailureReason.CHANNEL_UNAVAILABLE: THROTTLING_CODES + TEMPORARY_FAULT_CODES,
    # Meta has returned code 1 for messages that it did deliver.
    FailureReason.OUTCOME_UNKNOWN: [1],
    FailureReason.REPLY_WINDOW_CLOSED: [131047],
    FailureReason.RECIPIENT_UNREACHABLE: RECIPIENT_CODES,
    FailureReason.MEDIA_REJECTED: [131052, 131053],
    FailureReason.CHANNEL_DISCONNECTED: [0, 102, 190, 131005, 133010],
    FailureReason.ACCOUNT_RESTRICTED: PERMISSION_CODES + RESTRICTION_CODES,
}
# Messenger and Instagram refine a general code with a subcode, which takes precedence.
SUBCODES = {
    FailureReason.REPLY_WINDOW_CLOSED: [2018065, 2018278, 2534022],
    FailureReason.RECIPIENT_UNREACHABLE: [1545041, 2018001, 2018108, 2534014],
    FailureReason.MEDIA_REJECTED: [2018008, 2018047, 2018109, 2018294],
    FailureReason.CHANNEL_DISCONNECTED: [99, 2534041],
    FailureReason.ACCOUNT_RESTRICTED: [2018300, 2534029, 2534037],
}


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
    for value, table in [(subcode, SUBCODES), (code, CODES)]:
        for reason, values in table.items():
            if value in values:
                return reason
    return FailureReason.CONTENT_REJECTED
