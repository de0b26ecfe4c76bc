from io import BytesIO
from unittest.mock import Mock

from baton.production.unread_bodies import MAX_DISCARDED_BYTES, discard_unread_body


def test_connection_is_kept_after_a_refused_upload():
    request = Mock(body=BytesIO(bytes(21 * 1024 * 1024)))

    discard_unread_body(None, request)

    assert request.body.read() == b""
    request.force_close.assert_not_called()


def test_connection_is_closed_instead_of_reading_a_larger_body():
    request = Mock(body=BytesIO(bytes(MAX_DISCARDED_BYTES + 1)))

    discard_unread_body(None, request)

    assert request.body.tell() == MAX_DISCARDED_BYTES
    request.force_close.assert_called_once()
