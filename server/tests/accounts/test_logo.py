import pytest

from tests.support.images import decode_image
from tests.support.requests import get_error
from visitail.storage.tasks import delete_scheduled_objects


def test_logo_is_downscaled_with_its_transparency(api_client, headers, upload_logo):
    upload_logo()

    logo = decode_image(api_client.get("/account/logo", headers=headers).content)

    assert (logo.format, logo.size, logo.getpixel((0, 0))[3]) == ("PNG", (512, 128), 128)


def test_each_upload_changes_the_logo_version(upload_logo):
    assert upload_logo().json()["logoVersion"] != upload_logo().json()["logoVersion"]


def test_logo_is_not_served_to_another_account(
    api_client, upload_logo, create_sitter, create_auth_headers
):
    upload_logo()

    response = api_client.get("/account/logo", headers=create_auth_headers(create_sitter()))

    assert get_error(response) == (404, "logo_not_found")


@pytest.mark.parametrize("content", [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
def test_invalid_image_leaves_the_previous_logo(api_client, headers, upload_logo, content):
    account = upload_logo().json()

    response = upload_logo(content)

    assert get_error(response) == (422, "invalid_image")
    assert api_client.get("/account", headers=headers).json() == account


def test_storage_failure_leaves_the_account_unchanged(api_client, headers, upload_logo, settings):
    settings.storage_directory.write_text("A file in place of the directory fails every write.")

    response = upload_logo()

    assert get_error(response) == (503, "storage_unavailable")
    assert api_client.get("/account", headers=headers).json()["logoVersion"] is None


def test_replaced_logo_is_removed_from_storage(upload_logo, context, count_stored_files):
    upload_logo()
    upload_logo()

    delete_scheduled_objects(context)

    assert count_stored_files() == 1


def test_deleted_logo_is_not_served(api_client, headers, upload_logo):
    upload_logo()

    api_client.delete("/account/logo", headers=headers)

    assert get_error(api_client.get("/account/logo", headers=headers)) == (404, "logo_not_found")


def test_deleting_an_absent_logo_succeeds(api_client, headers):
    assert api_client.delete("/account/logo", headers=headers).json()["logoVersion"] is None
