"""Rate limit counters, shared between processes through Redis."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

rate_limiter = Limiter(get_remote_address)
