"""Password hashing and rate-limited verification."""

from typing import Protocol, TypeVar

from gevent import get_hub
from limits import parse
from werkzeug.security import check_password_hash, generate_password_hash

from baton.accounts.errors import InvalidCredentialsError, TooManySignInAttemptsError
from baton.core.rate_limits import rate_limiter

FAILED_SIGN_IN_LIMIT = parse("10 per 15 minutes")


class PasswordAccount(Protocol):
    @property
    def password_hash(self) -> str | None: ...


AccountT = TypeVar("AccountT", bound=PasswordAccount)


def hash_password(password: str) -> str:
    # Hashing takes about 100 ms. The thread pool keeps it off gevent's event loop.
    return get_hub().threadpool.apply(generate_password_hash, (password,))


def verify_password(
    account: AccountT | None, password: str, *, account_key: str, remote_address: str
) -> AccountT:
    """Return `account` if `password` matches. Failures are limited per key and address."""
    if not rate_limiter.limiter.hit(FAILED_SIGN_IN_LIMIT, account_key, remote_address):
        raise TooManySignInAttemptsError(f"failed sign-ins exceed {FAILED_SIGN_IN_LIMIT}")
    if account is None or account.password_hash is None:
        # Equal work for an unknown account keeps the response time from revealing it.
        hash_password(password)
        raise InvalidCredentialsError
    if not get_hub().threadpool.apply(check_password_hash, (account.password_hash, password)):
        raise InvalidCredentialsError

    rate_limiter.limiter.clear(FAILED_SIGN_IN_LIMIT, account_key, remote_address)
    return account
