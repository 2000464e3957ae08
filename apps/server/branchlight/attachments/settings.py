from pathlib import Path

from pydantic import HttpUrl, SecretStr

from branchlight.attachments.disk_storage import DiskStorage
from branchlight.attachments.storage import AttachmentStorage
from branchlight.settings import SERVER_DIRECTORY, EnvironmentSettings, load_settings


class StorageSettings(EnvironmentSettings):
    attachment_directory: Path = SERVER_DIRECTORY / ".data" / "attachments"
    # Selects S3 instead of `attachment_directory`.
    s3_bucket: str | None = None


class S3Settings(EnvironmentSettings):
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "us-east-1"
    s3_endpoint_url: HttpUrl | None = None


def create_storage(settings: StorageSettings) -> AttachmentStorage:
    if settings.s3_bucket is None:
        return DiskStorage(settings.attachment_directory)

    # Imported here, so that a server on disk storage does not load boto3.
    from branchlight.attachments.s3_storage import S3Storage

    s3_settings = load_settings(S3Settings)
    return S3Storage(
        bucket=settings.s3_bucket,
        region=s3_settings.s3_region,
        endpoint_url=str(s3_settings.s3_endpoint_url) if s3_settings.s3_endpoint_url else None,
        access_key_id=s3_settings.s3_access_key_id,
        secret_access_key=s3_settings.s3_secret_access_key.get_secret_value(),
    )
