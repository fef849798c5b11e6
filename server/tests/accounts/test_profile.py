import pytest

from tests.support.requests import build_ascii_json_options, get_error

PROFILE = {"businessName": "Pattes & Câlins", "defaultLang": "fr", "accentColor": "green"}


def test_saved_profile_is_returned(api_client, headers):
    api_client.put("/account", headers=headers, json=PROFILE)

    account = api_client.get("/account", headers=headers).json()

    assert account.items() >= PROFILE.items()


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Happy   Tails\n", "Happy Tails"),
        ("Happy\x00Tails", "Happy Tails"),
        ("Happy Tails \ud83d", "Happy Tails"),
        ("Ca\u0302lins", "Câlins"),
        ("🐾" * 60, "🐾" * 60),
        ("<b>Paws</b>", "<b>Paws</b>"),
    ],
)
def test_business_name_is_normalized(api_client, headers, typed_name, expected_name):
    profile = PROFILE | {"businessName": typed_name}

    response = api_client.put("/account", **build_ascii_json_options(profile, headers))

    assert response.json()["businessName"] == expected_name


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("businessName", "   "),
        ("businessName", "x" * 61),
        ("businessName", None),
        ("defaultLang", "de"),
        ("accentColor", "#ff0000"),
    ],
)
def test_invalid_field_is_named_in_the_error(api_client, headers, field, value):
    response = api_client.put("/account", headers=headers, json=PROFILE | {field: value})

    assert get_error(response) == (422, "invalid_request")
    assert field in response.json()["message"]


def test_profile_update_cannot_set_the_plan(api_client, headers):
    response = api_client.put("/account", headers=headers, json=PROFILE | {"plan": "pro_lifetime"})

    assert response.json()["plan"] == "free"


def test_profile_update_leaves_other_accounts_unchanged(
    api_client, headers, create_sitter, create_auth_headers
):
    other_headers = create_auth_headers(create_sitter(business_name="Other"))

    api_client.put("/account", headers=headers, json=PROFILE)

    assert api_client.get("/account", headers=other_headers).json()["businessName"] == "Other"
