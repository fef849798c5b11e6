import re
from datetime import timedelta

import pytest

from tests.support.journals import STAY_DURATION, find_photo_paths
from tests.support.requests import get_error

PROFILE = {"businessName": "Happy Tails Pet Care", "defaultLang": "en", "accentColor": "pink"}


@pytest.fixture(params=["page", "photo"])
def private_url(request, api_client, stay, visits):
    url = stay.share_journal(visits=visits)
    return url if request.param == "page" else find_photo_paths(api_client.get(url).text)[0]


@pytest.fixture(params=["snapshot", "photo", "name", "accent", "logo", "stay end", "plan end"])
def change_page(request, stay, photo_key, clock, end_pro_plan):
    return {
        "snapshot": stay.upload_snapshot,
        "photo": lambda: stay.upload_photo(photo_key),
        "name": lambda: stay.send_request("PUT", "/account", json=PROFILE | {"businessName": "B"}),
        "accent": lambda: stay.send_request(
            "PUT", "/account", json=PROFILE | {"accentColor": "blue"}
        ),
        "logo": stay.upload_logo,
        "stay end": lambda: clock.advance_time(STAY_DURATION),
        "plan end": end_pro_plan,
    }[request.param]


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "private, no-cache"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow, noarchive"),
        ("Set-Cookie", None),
    ],
)
def test_response_is_private(api_client, private_url, header, expected_value):
    assert api_client.get(private_url).headers.get(header) == expected_value


def test_content_security_policy_allows_no_inline_code_or_other_origin(api_client, private_url):
    policy = api_client.get(private_url).headers["Content-Security-Policy"]

    sources_by_directive = dict(directive.split(" ", 1) for directive in policy.split("; "))

    assert sources_by_directive["default-src"] == "'none'"
    assert set(sources_by_directive.values()) == {"'none'", "'self'", "data:"}


def test_unchanged_resource_is_not_sent_again(api_client, private_url):
    etag = api_client.get(private_url).headers["ETag"]

    assert api_client.get(private_url, headers={"If-None-Match": etag}).status_code == 304


def test_changed_page_is_sent_again(api_client, stay, visits, change_page):
    url = stay.share_journal()
    stay.upload_snapshot(visits=visits)
    etag = api_client.get(url).headers["ETag"]

    change_page()

    assert api_client.get(url, headers={"If-None-Match": etag}).status_code == 200


def test_status_version_stays_that_of_the_page_while_only_time_passes(api_client, stay, clock):
    url = stay.share_journal()
    html = api_client.get(url).text

    clock.advance_time(timedelta(hours=2))

    version = api_client.get(f"{url}/status").json()["version"]
    assert f'data-version="{version}"' in html


def test_page_is_compressed(api_client, stay):
    assert api_client.get(stay.share_journal()).headers["Content-Encoding"] == "gzip"


def test_assets_of_the_page_are_served(api_client, stay):
    paths = re.findall(r'"(/(?:assets|static)/[^"]+)"', api_client.get(stay.share_journal()).text)

    assert {api_client.get(path).status_code for path in paths} == {200}


def test_revoked_link_shows_a_page_in_the_latest_language_of_the_client(api_client, stay):
    url = stay.share_journal(lang="en")
    stay.upload_snapshot(lang="fr")
    stay.revoke_link()

    response = api_client.get(url, headers={"Accept-Language": "es"})

    assert response.status_code == 410
    assert "Ce journal n’est plus disponible" in response.text


def test_revoked_link_names_neither_the_business_nor_the_pets(api_client, stay):
    url = stay.share_journal()
    stay.revoke_link()

    assert not re.search("Happy Tails|Miso", api_client.get(url).text)


@pytest.mark.parametrize(
    "token", ["0" * 32, "too-short", "%00", "' OR 1=1 --", "é" * 5000], ids=len
)
def test_unknown_token_shows_a_page_in_the_language_of_the_browser(api_client, token):
    response = api_client.get(f"/j/{token}", headers={"Accept-Language": "es-MX,en;q=0.5"})

    assert response.status_code == 404
    assert "Este diario ya no está disponible" in response.text


def test_unknown_token_gets_a_coded_error_outside_the_page(api_client):
    assert get_error(api_client.post("/j/unknown/views")) == (404, "journal_not_found")


def test_token_is_case_insensitive(api_client, stay):
    token = stay.share_journal().rpartition("/")[2]

    assert api_client.get(f"/j/{token.upper()}").status_code == 200


def test_malformed_cursor_is_refused(api_client, stay):
    response = api_client.get(stay.share_journal(), params={"before": "\x00"})

    assert get_error(response) == (422, "invalid_request")
