"""The security headers of every response."""

from flask import Response

from baton.core.settings import get_settings

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    # Keeps link tokens from other sites. The CSRF check needs the referrer within this one.
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "SAMEORIGIN",
}
STRICT_TRANSPORT_SECURITY = "max-age=31536000; includeSubDomains"


def add_security_headers(response: Response) -> Response:
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if get_settings().uses_https:
        response.headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
    return response
