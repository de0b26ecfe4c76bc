"""The app's request class, and the address of the current request."""

from flask import Request, request


class SizeLimitedRequest(Request):
    # The overloads of the base method differ only in the return type.
    def get_data(  # type: ignore[override]
        self, cache: bool = True, as_text: bool = False, parse_form_data: bool = False
    ) -> bytes | str:
        """Raise `RequestEntityTooLarge` also for an oversized body without Content-Length."""
        data = super().get_data(cache, False, parse_form_data)
        if self.content_length is None:
            # Werkzeug truncates such a body at the limit, and raises only on a further read.
            self.stream.read(1)
        return data.decode(errors="replace") if as_text else data


def get_remote_address() -> str:
    """Return the caller's IP address, which is empty on a Unix socket without a trusted proxy."""
    return request.remote_addr or ""
