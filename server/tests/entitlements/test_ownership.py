from tests.support.requests import get_error, run_concurrently

OWNERSHIP_ERROR = (409, "purchase_owned_by_other_account")


def test_purchase_held_by_another_account_grants_nothing(
    send_receipt, get_account, sitter, create_sitter
):
    send_receipt(create_sitter())

    assert get_error(send_receipt(sitter)) == OWNERSHIP_ERROR
    assert get_account(sitter)["plan"] == "free"


def test_purchase_is_reserved_for_its_buyer(send_receipt, sitter, create_sitter, store):
    store.update_purchase(buyer_id=create_sitter().id)

    assert get_error(send_receipt(sitter)) == OWNERSHIP_ERROR


def test_purchase_is_restored_after_its_account_is_deleted(
    api_client, send_receipt, sitter, create_sitter, create_auth_headers, store
):
    buyer = create_sitter()
    store.update_purchase(buyer_id=buyer.id)
    send_receipt(buyer)
    api_client.delete("/account", headers=create_auth_headers(buyer))

    assert send_receipt(sitter).status_code == 200


def test_subscription_bought_again_moves_to_its_new_buyer(
    send_receipt, get_account, sitter, create_sitter, store
):
    previous_buyer = create_sitter()
    send_receipt(previous_buyer)
    store.update_purchase(buyer_id=sitter.id)

    send_receipt(sitter)

    assert get_account(sitter)["plan"] == "pro_yearly"
    assert get_account(previous_buyer)["plan"] == "free"


def test_concurrent_receipts_unlock_one_account(send_receipt, create_sitter):
    responses = run_concurrently(send_receipt, [create_sitter() for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_concurrent_receipts_of_one_account_all_succeed(send_receipt, sitter):
    responses = run_concurrently(send_receipt, [sitter] * 4)

    assert [response.status_code for response in responses] == [200] * 4
