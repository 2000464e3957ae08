import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import partial
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from branchlight.attachments.storage import StorageError

MAX_CONNECTION_COUNT = 32

_CHUNK_BYTES = 1024 * 1024
_CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=20,
    max_pool_connections=MAX_CONNECTION_COUNT,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Many S3-compatible servers do not implement the checksum trailers that boto3 adds by default.
    request_checksum_calculation="when_required",
)


class S3Storage:
    """An `AttachmentStorage` in a bucket of Amazon S3 or a compatible server."""

    def __init__(
        self,
        *,
        bucket: str,
        region: str,
        endpoint_url: str | None,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            region_name=region,
            endpoint_url=endpoint_url,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=_CLIENT_CONFIG,
        )
        # Its own threads, so that a store that hangs cannot occupy those that sign-in needs.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="s3")

    async def save(self, key: str, source: BinaryIO) -> None:
        await self._run_request(
            partial(self._client.put_object, Bucket=self._bucket, Key=key, Body=source)
        )

    async def load(self, key: str, destination: BinaryIO) -> None:
        await self._run_request(partial(self._download_object, key, destination))

    async def delete(self, key: str) -> None:
        await self._run_request(partial(self._client.delete_object, Bucket=self._bucket, Key=key))

    async def _run_request(self, send_request: Callable[[], object]) -> None:
        try:
            await asyncio.get_running_loop().run_in_executor(self._executor, send_request)
        except ClientError as error:
            raise StorageError(f"S3 error {error.response['Error']['Code']}") from error
        except BotoCoreError as error:
            raise StorageError(type(error).__name__) from error

    def _download_object(self, key: str, destination: BinaryIO) -> None:
        with closing(self._client.get_object(Bucket=self._bucket, Key=key)["Body"]) as body:
            destination.writelines(body.iter_chunks(_CHUNK_BYTES))
