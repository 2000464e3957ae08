"""The behaviour that every `AttachmentStorage` shares."""

import random
import socket
from io import BytesIO

import pytest

from branchlight.attachments.disk_storage import DiskStorage
from branchlight.attachments.storage import StorageError, read_bytes
from test.fakes.storage import MemoryStorage
from test.support.s3 import create_s3_storage, run_s3_server

KEY = "ab/file"


@pytest.fixture
async def s3_port(tmp_path):
    async with run_s3_server(tmp_path) as port:
        yield port


@pytest.fixture
def memory_storage():
    return MemoryStorage()


@pytest.fixture
def disk_storage(tmp_path):
    return DiskStorage(tmp_path)


@pytest.fixture
def s3_storage(s3_port):
    return create_s3_storage(s3_port)


@pytest.fixture(params=["memory", "disk", pytest.param("s3", marks=pytest.mark.integration)])
def storage(request):
    return request.getfixturevalue(f"{request.param}_storage")


@pytest.mark.parametrize("size_bytes", [0, 5, 20 * 1024 * 1024])
async def test_saved_object_is_loaded_unchanged(storage, size_bytes):
    data = random.Random(1).randbytes(size_bytes)

    await storage.save(KEY, BytesIO(data))

    assert await read_bytes(storage, KEY) == data


async def test_save_replaces_an_object(storage):
    await storage.save(KEY, BytesIO(b"first version"))

    await storage.save(KEY, BytesIO(b"second"))

    assert await read_bytes(storage, KEY) == b"second"


async def test_deleted_object_cannot_be_loaded(storage):
    await storage.save(KEY, BytesIO(b"data"))

    await storage.delete(KEY)

    with pytest.raises(StorageError):
        await read_bytes(storage, KEY)


async def test_deleting_an_absent_object_succeeds(storage):
    assert await storage.delete(KEY) is None


async def test_interrupted_save_leaves_no_file_on_disk(disk_storage, tmp_path):
    class FailingSource(BytesIO):
        def read(self, _size):
            raise OSError

    with pytest.raises(StorageError):
        await disk_storage.save(KEY, FailingSource())

    assert not list((tmp_path / KEY).parent.iterdir())


@pytest.mark.integration
async def test_wrong_s3_secret_is_a_storage_error(s3_port):
    with pytest.raises(StorageError, match="SignatureDoesNotMatch"):
        await read_bytes(create_s3_storage(s3_port, secret="wrong"), KEY)


async def test_unreachable_s3_server_is_a_storage_error():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        storage = create_s3_storage(closed_socket.getsockname()[1])

        with pytest.raises(StorageError):
            await storage.save(KEY, BytesIO(b"data"))
