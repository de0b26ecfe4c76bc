"""Protection of secrets at rest."""

from hashlib import sha256

from cryptography.fernet import Fernet
from sqlalchemy import Dialect, Text, TypeDecorator

from baton.core.settings import get_settings


def hash_token(token: str) -> str:
    """Hash a random, high-entropy token for lookup. Not for passwords."""
    return sha256(token.encode()).hexdigest()


def create_cipher() -> Fernet:
    return Fernet(get_settings().encryption_key.get_secret_value())


class EncryptedText(TypeDecorator[str]):
    """A text column that is encrypted with the `encryption_key` setting."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().decrypt(value).decode()
