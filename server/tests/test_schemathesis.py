"""Sends valid and invalid generated requests to every operation of the OpenAPI document."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from visitail.accounts.models import Plan
from visitail.app import create_app_without_context

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# Schemathesis collects the operations at import time; each test then supplies the context.
app_under_test = create_app_without_context()
app_under_test.add_api_route("/openapi.json", app_under_test.openapi, include_in_schema=False)
schema = schemathesis.openapi.from_asgi(
    "/openapi.json", app_under_test, config=schemathesis.Config(seed=1)
)


@pytest.fixture
def settings_overrides():
    rate_limit_names = [
        "code_requests_per_address",
        "code_requests_per_ip",
        "code_entries_per_ip",
        "purchase_verifications_per_account",
    ]
    return dict.fromkeys(rate_limit_names, "10000/minute")


@pytest.fixture(autouse=True)
def attach_context(context):
    app_under_test.state.context = context


@schema.parametrize()
@hypothesis.settings(max_examples=15, suppress_health_check=list(hypothesis.HealthCheck))
def test_operation_returns_a_documented_response_and_no_server_error(
    case, create_sitter, create_auth_headers
):
    # A new account for each request, because one operation deletes it.
    headers = create_auth_headers(create_sitter(plan=Plan.PRO_LIFETIME))

    case.call_and_validate(headers=headers, checks=CHECKS)
