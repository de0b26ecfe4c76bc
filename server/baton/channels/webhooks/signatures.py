"""Meta's signature of webhook bodies."""

import hmac

SIGNATURE_HEADER = "X-Hub-Signature-256"


def compute_signature(app_secret: str, body: bytes) -> str:
    return f"sha256={hmac.digest(app_secret.encode(), body, 'sha256').hex()}"
