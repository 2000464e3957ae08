"""An S3 server on loopback, which rclone provides."""

import os
import shutil
from contextlib import asynccontextmanager
from subprocess import DEVNULL
from unittest.mock import patch

from aiohttp.test_utils import unused_port

from branchlight.attachments.s3_storage import S3Storage
from test.support.processes import is_listening, run_process
from test.support.waiting import wait_until

S3_BUCKET = "attachments"
S3_ACCESS_KEY_ID = "test-id"
S3_SECRET = "test-secret"


def has_s3_server():
    return shutil.which("rclone") is not None


@asynccontextmanager
async def run_s3_server(directory):
    """Serve an empty bucket from `directory`, and yield the port."""
    assert has_s3_server(), "rclone 1.65 or later is not on PATH"
    (directory / S3_BUCKET).mkdir()
    port = unused_port()
    options = [f"--addr=127.0.0.1:{port}", f"--auth-key={S3_ACCESS_KEY_ID},{S3_SECRET}"]
    async with run_process("rclone", "serve", "s3", directory, *options, stderr=DEVNULL):
        await wait_until(lambda: is_listening(port))
        yield port


@patch.dict(os.environ, AWS_EC2_METADATA_DISABLED="true")
def create_s3_storage(port, *, secret=S3_SECRET):
    return S3Storage(
        bucket=S3_BUCKET,
        region="us-east-1",
        endpoint_url=f"http://127.0.0.1:{port}",
        access_key_id=S3_ACCESS_KEY_ID,
        secret_access_key=secret,
    )
