"""The behaviour that every `AttachmentStorage` shares."""

import asyncio
import random
import shutil
import socket
from io import BytesIO

import pytest

from branchlight.attachments.disk_storage import DiskStorage
from branchlight.attachments.s3_storage import S3Storage
from branchlight.attachments.storage import StorageError, read_bytes
from test.fakes.storage import MemoryStorage
from test.support.waiting import wait_until

KEY = "ab/file"
S3_ACCESS_KEY_ID = "test-id"
S3_SECRET = "test-secret"


def create_s3_storage(port, *, secret=S3_SECRET):
    return S3Storage(
        bucket="attachments",
        region="us-east-1",
        endpoint_url=f"http://127.0.0.1:{port}",
        access_key_id=S3_ACCESS_KEY_ID,
        secret_access_key=secret,
    )


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture(autouse=True)
def disable_instance_metadata(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture
async def s3_port(tmp_path, unused_tcp_port):
    program = shutil.which("rclone") or pytest.fail("rclone 1.65 or later is not on PATH")
    (tmp_path / "attachments").mkdir()
    process = await asyncio.create_subprocess_exec(
        program,
        "serve",
        "s3",
        tmp_path,
        f"--addr=127.0.0.1:{unused_tcp_port}",
        f"--auth-key={S3_ACCESS_KEY_ID},{S3_SECRET}",
    )
    try:
        await wait_until(lambda: is_listening(unused_tcp_port))
        yield unused_tcp_port
    finally:
        process.kill()
        await process.wait()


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
