import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from visitail.storage.errors import translate_backend_errors

# The phone retries a failed upload itself, so a request fails fast instead of holding its thread.
_CLIENT_CONFIG = Config(
    connect_timeout=3, read_timeout=10, retries={"mode": "standard", "total_max_attempts": 2}
)


class S3Storage:
    """Takes its credentials from boto3's default provider chain."""

    def __init__(self, bucket: str, endpoint_url: str | None, region: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client(
            "s3", endpoint_url=endpoint_url, region_name=region, config=_CLIENT_CONFIG
        )

    @translate_backend_errors(BotoCoreError, ClientError)
    def put_object(self, key: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    @translate_backend_errors(BotoCoreError, ClientError)
    def get_object(self, key: str) -> bytes | None:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey:
            return None

    @translate_backend_errors(BotoCoreError, ClientError)
    def delete_prefix(self, prefix: str) -> None:
        # DeleteObject raises on failure; the batch call reports failures inside a 200 response.
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
            for summary in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=summary["Key"])
