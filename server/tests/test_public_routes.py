"""Malformed requests to the routes that are outside the OpenAPI document, and so Schemathesis."""

import pytest

from tests.support.journals import StayClient, build_photo, build_visit, find_photo_paths
from visitail.accounts.models import Plan

LONG_TEXT = "a" * 5000
ENCODED_VALUES = ["", "%00", "%ff", "%ed%a0%80", "%0d%0a", "%2e%2e%2f", "%", "%F0%9F%90%88", "-1"]
MALFORMED_VALUES = [*ENCODED_VALUES, pytest.param(LONG_TEXT, id="long")]
HEADER_NAMES = [
    "Accept",
    "Accept-Encoding",
    "Accept-Language",
    "Content-Length",
    "Content-Type",
    "Cookie",
    "Host",
    "If-Modified-Since",
    "If-None-Match",
    "Range",
]


@pytest.fixture
def photo_path(api_client, create_sitter, create_auth_headers, clock):
    headers = create_auth_headers(create_sitter(plan=Plan.PRO_LIFETIME))
    stay = StayClient(api_client, headers, clock.get_current_time())
    stay.upload_logo().raise_for_status()
    url = stay.share_journal(visits=[build_visit(photos=[build_photo()])])
    return find_photo_paths(api_client.get(url).text)[0]


@pytest.fixture
def page_path(photo_path):
    return photo_path.partition("/photos/")[0]


@pytest.fixture
def public_routes(page_path, photo_path):
    journal_paths = [page_path, f"{page_path}/", f"{page_path}/status", f"{page_path}/logo"]
    static_paths = ["/privacy", "/terms", "/static/favicon.svg", "/assets/1/main.js"]
    return [
        *(("GET", path) for path in [*journal_paths, photo_path, *static_paths]),
        ("POST", f"{page_path}/views"),
    ]


def list_server_errors(responses):
    return [response.request for response in responses if response.is_server_error]


@pytest.mark.parametrize("value", MALFORMED_VALUES)
def test_malformed_path_segment_causes_no_server_error(api_client, public_routes, value):
    responses = [
        api_client.request(method, path.replace(f"/{segment}", f"/{value}"))
        for method, path in public_routes
        for segment in filter(None, path.split("/")[2:])
    ]

    assert list_server_errors(responses) == []


@pytest.mark.parametrize("value", MALFORMED_VALUES)
def test_malformed_query_parameter_causes_no_server_error(api_client, page_path, value):
    url_prefixes = [f"{page_path}?before", f"{page_path}?through", "/privacy?lang", "/terms?lang"]

    responses = [api_client.get(f"{url_prefix}={value}") for url_prefix in url_prefixes]

    assert list_server_errors(responses) == []


@pytest.mark.parametrize(
    "value",
    [
        b"",
        b"\xff\xfe",
        b"[::",
        b'W/"',
        b"fr;q=1e999,;q=,es;q=0." + b"9" * 20,
        b"bytes=9-1,-0,x",
        b"Sun, 99 Jan 99999 99:99:99 +9999",
        pytest.param(b"9" * 5000, id="long number"),
    ],
)
def test_malformed_header_causes_no_server_error(api_client, public_routes, value):
    responses = [
        api_client.request(method, path, headers={name: value}, follow_redirects=False)
        for method, path in public_routes
        for name in HEADER_NAMES
    ]

    assert list_server_errors(responses) == []
