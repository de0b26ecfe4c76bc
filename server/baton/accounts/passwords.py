"""Password hashing and rate-limited verification."""

from typing import Protocol, TypeVar

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash

from baton.accounts.errors import InvalidCredentialsError, TooManySignInAttemptsError
from baton.accounts.rate_limits import RateLimit, acquire_attempt, clear_attempts
from baton.core.transactions import commit_transaction

FAILED_SIGN_IN_LIMIT = RateLimit(max_attempt_count=10, window_minutes=15)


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
    """Return `account` if `password` matches. Failures are limited per key and address.

    Commits the current transaction, so that the rollback of a failed request keeps its attempt.
    """
    limit_key = f"sign-in:{remote_address}:{account_key}"
    if not acquire_attempt(FAILED_SIGN_IN_LIMIT, limit_key):
        raise TooManySignInAttemptsError(f"failed sign-ins exceed {FAILED_SIGN_IN_LIMIT}")
    commit_transaction()

    if account is None or account.password_hash is None:
        # Equal work for an unknown account keeps the response time from revealing it.
        hash_password(password)
        raise InvalidCredentialsError
    if not get_hub().threadpool.apply(check_password_hash, (account.password_hash, password)):
        raise InvalidCredentialsError

    clear_attempts(limit_key)
    return account
