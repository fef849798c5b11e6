import pytest

from tests.support.database import read_all_rows
from tests.support.journals import StayClient, build_photo, build_visit
from tests.support.requests import get_error, run_concurrently
from visitail.storage.tasks import delete_scheduled_objects


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/account"), ("DELETE", "/account"), ("POST", "/auth/refresh")]
)
def test_token_of_a_deleted_account_gets_account_not_found(api_client, headers, method, path):
    api_client.delete("/account", headers=headers)

    response = api_client.request(method, path, headers=headers)

    assert get_error(response) == (401, "account_not_found")


def test_deletion_leaves_no_row_in_any_table(api_client, headers, context, clock):
    receipt = {
        "store": "app_store",
        "productId": "visitail.pro.yearly",
        "purchaseToken": "dev:active:1",
    }
    api_client.post("/entitlements/verify", headers=headers, json=receipt).raise_for_status()
    stay = StayClient(api_client, headers, clock.get_current_time())
    stay.share_journal(visits=[build_visit(photos=[build_photo()])])

    api_client.delete("/account", headers=headers)
    delete_scheduled_objects(context)

    assert read_all_rows(context) == []


def test_deletion_removes_the_stored_files(
    api_client, headers, upload_logo, context, count_stored_files
):
    upload_logo().raise_for_status()

    api_client.delete("/account", headers=headers)
    delete_scheduled_objects(context)

    assert count_stored_files() == 0


def test_deletion_keeps_the_files_of_other_accounts(
    api_client, headers, upload_logo, context, create_sitter, create_auth_headers
):
    other_headers = create_auth_headers(create_sitter())
    upload_logo(headers=other_headers)

    api_client.delete("/account", headers=headers)
    delete_scheduled_objects(context)

    assert api_client.get("/account/logo", headers=other_headers).status_code == 200


def test_signing_in_after_deletion_creates_another_account(api_client, sign_in_client):
    session = sign_in_client.create_session()
    api_client.delete("/account", headers={"Authorization": f"Bearer {session['token']}"})

    assert sign_in_client.create_session()["account"]["id"] != session["account"]["id"]


def test_one_of_concurrent_deletions_succeeds(api_client, headers):
    responses = run_concurrently(lambda _: api_client.delete("/account", headers=headers), range(3))

    assert sorted(response.status_code for response in responses) == [204, 401, 401]
