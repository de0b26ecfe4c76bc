"""Private object storage for media files."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

CHUNK_BYTES = 64 * 1024
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
    # Several S3-compatible services reject the checksum headers that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class StorageError(Exception):
    """The storage service is unreachable or rejected the operation."""


class FileStorage(Protocol):
    """Every method raises `StorageError` on failure."""

    def save_file(self, key: str, source: Path) -> None: ...

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        """Open the file at once, and return an iterator over its chunks."""

    def delete_files(self, key_prefix: str) -> None: ...


@contextmanager
def translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(str(error)) from error


def iterate_chunks(body: StreamingBody) -> Iterator[bytes]:
    with translate_s3_errors(), closing(body):
        yield from body.iter_chunks(CHUNK_BYTES)


class S3FileStorage:
    def __init__(
        self,
        bucket: str,
        *,
        endpoint_url: str | None = None,
        region: str | None = None,
        access_key_id: str | None = None,
        secret_access_key: str | None = None,
    ) -> None:
        """An argument left as None comes from boto3's own configuration."""
        self.bucket = bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=CLIENT_CONFIG,
        )

    def save_file(self, key: str, source: Path) -> None:
        with translate_s3_errors(), source.open("rb") as file:
            self.client.put_object(Bucket=self.bucket, Key=key, Body=file)

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        with translate_s3_errors():
            if byte_range is None:
                response = self.client.get_object(Bucket=self.bucket, Key=key)
            else:
                header = f"bytes={byte_range.start}-{byte_range.stop - 1}"
                response = self.client.get_object(Bucket=self.bucket, Key=key, Range=header)
        return iterate_chunks(response["Body"])

    def delete_files(self, key_prefix: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        with translate_s3_errors():
            for page in paginator.paginate(Bucket=self.bucket, Prefix=key_prefix):
                for item in page.get("Contents", []):
                    self.client.delete_object(Bucket=self.bucket, Key=item["Key"])
