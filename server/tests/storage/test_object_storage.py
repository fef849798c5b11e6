import boto3
import pytest
from moto import mock_aws

from visitail.errors import ApiError, ErrorCode
from visitail.storage.factory import create_storage

BUCKET = "journals"
REGION = "us-east-1"


@pytest.fixture(params=["disk", "s3"])
def settings_overrides(request):
    return {"storage_backend": request.param, "s3_bucket": BUCKET, "s3_region": REGION}


@pytest.fixture
def s3_client():
    with mock_aws():
        yield boto3.client("s3", region_name=REGION)


@pytest.fixture
def storage(settings, s3_client):
    s3_client.create_bucket(Bucket=BUCKET)
    return create_storage(settings)


@pytest.fixture
def unavailable_storage(settings, s3_client):
    """The bucket does not exist, and the directory is a file."""
    settings.storage_directory.touch()
    return create_storage(settings)


def test_get_returns_the_latest_content(storage):
    storage.put_object("a/b/full.jpg", b"first")
    storage.put_object("a/b/full.jpg", b"second")

    assert storage.get_object("a/b/full.jpg") == b"second"


def test_get_returns_none_for_an_unknown_key(storage):
    assert storage.get_object("a/unknown.jpg") is None


@pytest.mark.parametrize(
    ("key", "expected_content"), [("a/1", None), ("a/nested/1", None), ("ab/1", b"content")]
)
def test_delete_removes_exactly_the_objects_under_the_prefix(storage, key, expected_content):
    storage.put_object(key, b"content")

    storage.delete_prefix("a/")

    assert storage.get_object(key) == expected_content


@pytest.mark.parametrize(
    ("method_name", "arguments"),
    [("put_object", ["a/1", b"content"]), ("get_object", ["a/1"]), ("delete_prefix", ["a/"])],
)
def test_backend_failure_is_storage_unavailable(unavailable_storage, method_name, arguments):
    with pytest.raises(ApiError) as error:
        getattr(unavailable_storage, method_name)(*arguments)

    assert error.value.code is ErrorCode.STORAGE_UNAVAILABLE
