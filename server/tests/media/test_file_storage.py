"""The S3 adapter, on moto, and the development fake must behave alike."""

import pytest
from moto import mock_aws

from baton.gateways.storage import S3FileStorage, StorageError
from dev.file_storage import LocalFileStorage

CONTENT = bytes(range(256)) * 1000


@pytest.fixture
def s3_storage():
    with mock_aws():
        yield S3FileStorage(
            "media", region="us-east-1", access_key_id="id", secret_access_key="key"
        )


@pytest.fixture
def source(tmp_path):
    (tmp_path / "source").write_bytes(CONTENT)
    return tmp_path / "source"


@pytest.fixture(params=["s3", "local"])
def storage(request, s3_storage, source, tmp_path):
    s3_storage.client.create_bucket(Bucket="media")
    storage = s3_storage if request.param == "s3" else LocalFileStorage(tmp_path / "storage")
    for key in ["a/1/file", "a/1/original/file", "a/10/file"]:
        storage.save_file(key, source)
    return storage


def test_saved_file_is_read_back(storage):
    assert b"".join(storage.read_file("a/1/file")) == CONTENT


def test_byte_range_is_half_open(storage):
    assert b"".join(storage.read_file("a/1/file", range(10, 20))) == CONTENT[10:20]


@pytest.mark.parametrize("key", ["a/1/file", "a/1/original/file"])
def test_deletion_removes_every_file_under_the_prefix(storage, key):
    storage.delete_files("a/1/")

    with pytest.raises(StorageError):
        storage.read_file(key)


def test_deletion_keeps_other_prefixes(storage):
    storage.delete_files("a/1/")

    assert b"".join(storage.read_file("a/10/file")) == CONTENT


def test_missing_bucket_raises_a_storage_error(s3_storage, source):
    with pytest.raises(StorageError):
        s3_storage.save_file("a/1/file", source)
