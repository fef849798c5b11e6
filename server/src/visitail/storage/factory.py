from visitail.settings import Settings
from visitail.storage.disk import DiskStorage
from visitail.storage.protocol import ObjectStorage
from visitail.storage.s3 import S3Storage


def create_storage(settings: Settings) -> ObjectStorage:
    if settings.storage_backend == "s3":
        return S3Storage(settings.s3_bucket, settings.s3_endpoint_url, settings.s3_region)
    return DiskStorage(settings.storage_directory)
