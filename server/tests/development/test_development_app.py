from dataclasses import replace
from datetime import timedelta

import pytest

from dev.commands import create_development_app
from dev.logins import create_demo_account, generate_development_code
from dev.offset_clock import OffsetClock
from dev.profiles import Profile, ProfileName
from dev.smtp_sink import ReceivedMail, save_latest_mail
from visitail.clock import SystemClock


@pytest.fixture
def profile_name():
    return ProfileName.E2E


@pytest.fixture
def app(profile_name, settings, dependencies, clear_backends):
    clear_backends()
    dependencies = replace(dependencies, generate_sign_in_code=generate_development_code)
    app = create_development_app(Profile(profile_name, "127.0.0.1", 0, settings, dependencies))
    yield app
    app.state.context.close_connections()


@pytest.mark.parametrize(
    ("email", "expected_account"),
    [
        ("demo@example.com", ("Happy Tails Pet Care", "pro_yearly")),
        ("new@example.com", (None, "free")),
    ],
)
def test_test_login_accepts_the_fixed_code(sign_in_client, context, email, expected_account):
    create_demo_account(context)
    sign_in_client.request_code(email)

    account = sign_in_client.enter_code("123456", email).json()["account"]

    assert (account["businessName"], account["plan"]) == expected_account


@pytest.mark.parametrize("profile_name", [ProfileName.DEVELOPMENT])
def test_e2e_routes_are_absent_from_the_development_profile(api_client):
    assert api_client.post("/dev/sessions", json={"email": "a@example.com"}).status_code == 404


@pytest.mark.parametrize(
    "fields",
    [
        {"plan": "free", "businessName": "Paws"},
        {"plan": "pro_lifetime", "planExpiresAt": None},
        {"plan": "pro_yearly", "planExpiresAt": "2020-01-01T00:00:00Z"},
    ],
)
def test_session_route_creates_the_requested_account(api_client, fields):
    session = api_client.post("/dev/sessions", json={"email": "a@example.com", **fields}).json()

    assert session["account"].items() >= fields.items()


def test_mail_route_returns_the_latest_mail(api_client, context):
    mail = ReceivedMail(to="a@example.com", subject="", text="", html="", code="111111")
    save_latest_mail(context.redis, mail)
    save_latest_mail(context.redis, mail.model_copy(update={"code": "222222"}))

    assert api_client.get("/dev/mail?to=A@example.com").json()["code"] == "222222"


def test_clock_route_moves_every_offset_clock(api_client, context):
    api_client.post("/dev/clock", json={"offsetSeconds": 7200})

    start_time = SystemClock().get_current_time()
    offset_time = OffsetClock(context.redis).get_current_time()
    end_time = SystemClock().get_current_time()

    assert start_time <= offset_time - timedelta(seconds=7200) <= end_time
