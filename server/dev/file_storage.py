"""Replaces S3 with a directory."""

from collections.abc import Iterator
from pathlib import Path
from shutil import copyfile, rmtree

from baton.gateways.storage import StorageError


class LocalFileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def save_file(self, key: str, source: Path) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        copyfile(source, path)

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        try:
            content = (self.directory / key).read_bytes()
        except FileNotFoundError as error:
            raise StorageError(f"key ({key}) does not exist") from error
        if byte_range is not None:
            content = content[byte_range.start : byte_range.stop]
        return iter([content])

    def delete_files(self, key_prefix: str) -> None:
        rmtree(self.directory / key_prefix, ignore_errors=True)
