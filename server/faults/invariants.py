"""Compares what the server accepted with what it stored and what the outside services received."""

from collections.abc import Iterator, Sequence

from baton.media.models import MediaState
from baton.messages.models import DeliveryState, FailureReason, Message


def check_thread(accepted_texts: Sequence[str], messages: Sequence[Message]) -> Iterator[str]:
    """Yield the violations of: each accepted message is stored once, in order, with its media."""
    stored_texts = [message.text for message in messages]
    for text in accepted_texts:
        if (row_count := stored_texts.count(text)) != 1:
            yield f"'{text}' is stored {row_count} times"
    if not is_in_order(stored_texts, accepted_texts):
        yield f"the thread is out of order: {stored_texts}"
    for message in messages:
        if message.media is not None and message.media.state is not MediaState.READY:
            yield f"the media of '{message.text}' is {message.media.state}"


def check_deliveries(messages: Sequence[Message], received_texts: Sequence[str]) -> Iterator[str]:
    """Yield the violations of: each message reached the client once, in order, or is failed."""
    for message in messages:
        receipt_count = received_texts.count(message.text)
        if receipt_count not in get_allowed_receipt_counts(message):
            yield f"'{message.text}' is {message.delivery_state} and arrived {receipt_count} times"
    if not is_in_order(received_texts, [message.text for message in messages]):
        yield f"the client received messages out of order: {received_texts}"


def get_allowed_receipt_counts(message: Message) -> set[int]:
    if message.delivery_state is DeliveryState.PENDING:
        return set()
    if message.failure_reason is FailureReason.OUTCOME_UNKNOWN:
        return {0, 1}
    return {0} if message.delivery_state is DeliveryState.FAILED else {1}


def is_in_order(texts: Sequence[str | None], expected_order: Sequence[str | None]) -> bool:
    indexes = [expected_order.index(text) for text in texts if text in expected_order]
    return indexes == sorted(indexes)
