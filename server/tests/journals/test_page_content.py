import re
from datetime import timedelta

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from tests.support.journals import STAY_DURATION, build_photo, build_visit
from visitail.accounts.models import AccentColor, Plan
from visitail.journals.page.assets import LOCALES_DIRECTORY, PAGE_DIRECTORY
from visitail.journals.snapshot_schemas import TaskCode

MARKUP = "\"'><script>alert(1)</script>"


@pytest.fixture
def render_page(api_client, stay):
    return lambda **snapshot_overrides: (
        api_client.get(stay.share_journal(**snapshot_overrides)).text
    )


@pytest.mark.parametrize(
    "overrides",
    [
        {"dayLabel": "Expected text"},
        {"timeRangeLabel": "Expected text"},
        {"durationLabel": "Expected text"},
        {"manualTimeLabel": "Expected text"},
        {"placeLabel": "Expected text"},
        {"attentionLabel": "Expected text"},
        {"note": "Expected text"},
        {"medications": [{"outcome": "given", "label": "Expected text"}]},
        {"medications": [{"outcome": "not_given", "label": "Expected text"}]},
        *({"tasks": [{"code": code, "label": "Expected text"}]} for code in TaskCode),
    ],
    ids=str,
)
def test_page_shows_each_field_of_a_visit(render_page, overrides):
    assert ">Expected text<" in render_page(visits=[build_visit(**overrides)])


@pytest.mark.parametrize(
    ("lang", "expected_text"), [("en", "2 visits"), ("fr", "2 visites"), ("es", "2 visitas")]
)
def test_page_uses_the_language_of_the_client(render_page, lang, expected_text):
    assert expected_text in render_page(lang=lang, visits=[build_visit(), build_visit()])


@pytest.mark.parametrize("lang", ["fr", "es"])
def test_catalog_translates_exactly_the_messages_in_use(lang):
    methods = [("**.py", "python"), ("**.html", "jinja2")]
    expected_ids = {
        message_id for _, _, message_id, *_ in extract_from_dir(PAGE_DIRECTORY, methods)
    }

    with (LOCALES_DIRECTORY / f"{lang}.po").open("rb") as file:
        translated_ids = {message.id for message in read_po(file) if message.id and message.string}

    assert translated_ids == expected_ids


def test_markup_is_shown_as_text(api_client, create_stay, create_sitter):
    stay = create_stay(create_sitter(plan=Plan.PRO_LIFETIME, business_name=MARKUP))
    visit = build_visit(
        **{field: MARKUP for field in build_visit() if field.endswith("Label")},
        status="in_progress",
        note=MARKUP,
        tasks=[{"code": "custom", "label": MARKUP}],
        medications=[{"outcome": "given", "label": MARKUP}],
        photos=[build_photo()],
    )

    html = api_client.get(stay.share_journal(title=MARKUP, visits=[visit])).text

    assert html.count("alert(1)") == html.count("&#34;&#39;&gt;&lt;script&gt;alert(1)") > 0


def test_link_preview_holds_only_the_business_name(render_page, visits):
    html = render_page(visits=visits)

    preview_texts = re.findall(r'(?:<title>|property="og:\w+" content=")([^<"]*)', html)

    assert set(preview_texts) == {"Happy Tails Pet Care"}


def test_page_does_not_reveal_the_scheduled_end(render_page, visits):
    pages = [
        re.sub(r'data-version="\w+"', "", render_page(visits=visits, scheduledEndAt=end))
        for end in ("2027-03-11T00:00:00Z", "2027-09-30T00:00:00Z")
    ]

    assert pages[0] == pages[1]


@pytest.mark.parametrize(
    ("business_name", "expected_monogram"),
    [("Happy Tails Pet Care", "HT"), ("élodie & co", "ÉC"), ("🐾 Paws", "P")],
)
def test_business_without_a_logo_gets_a_monogram(
    api_client, create_stay, create_sitter, business_name, expected_monogram
):
    stay = create_stay(create_sitter(plan=Plan.PRO_LIFETIME, business_name=business_name))

    assert f">{expected_monogram}</span>" in api_client.get(stay.share_journal()).text


def test_page_uses_the_accent_of_the_business(api_client, create_stay, create_sitter):
    stay = create_stay(create_sitter(plan=Plan.PRO_LIFETIME, accent_color=AccentColor.GREEN))

    assert 'data-accent="green"' in api_client.get(stay.share_journal()).text


def test_page_shows_the_logo_of_the_business(api_client, stay, render_page):
    stay.upload_logo()

    [logo_path] = re.findall(r'class="logo" src="([^"]+)"', render_page())

    assert api_client.get(logo_path).headers["Content-Type"] == "image/webp"


def test_page_has_a_title_before_the_profile_has_synced(api_client, create_stay, create_sitter):
    stay = create_stay(create_sitter(plan=Plan.PRO_LIFETIME, business_name=None))

    assert "<title>Stay journal</title>" in api_client.get(stay.share_journal()).text


@pytest.mark.parametrize(
    ("offset_minutes", "expected_zone"),
    [(60, "UTC+1"), (345, "UTC+5:45"), (-210, "UTC\N{MINUS SIGN}3:30")],
)
def test_day_states_its_time_zone(render_page, offset_minutes, expected_zone):
    assert f">{expected_zone}<" in render_page(
        visits=[build_visit(utcOffsetMinutes=offset_minutes)]
    )


def test_page_before_the_first_visit_says_what_will_appear(render_page):
    assert "The first visit will appear here" in render_page()


def test_page_announces_a_visit_in_progress(render_page):
    html = render_page(visits=[build_visit(status="in_progress")])

    assert "Visit in progress since 7:02 AM" in html


def test_photo_that_is_still_uploading_has_a_placeholder(api_client, stay, visits):
    url = stay.share_journal()

    stay.upload_snapshot(visits=visits)

    assert "Photo on its way" in api_client.get(url).text


def test_page_says_that_the_stay_has_ended_at_its_scheduled_end(api_client, stay, clock):
    url = stay.share_journal()

    clock.advance_time(STAY_DURATION)

    assert "The stay has ended" in api_client.get(url).text


@pytest.mark.parametrize("expected_text", ["no longer updated", "Miso finished every bite."])
def test_page_keeps_its_content_with_a_notice_after_pro_has_ended(
    api_client, stay, visits, end_pro_plan, expected_text
):
    url = stay.share_journal(visits=visits)

    end_pro_plan()

    assert expected_text in api_client.get(url).text


def test_page_states_the_age_of_the_last_update(api_client, stay, visits, clock):
    url = stay.share_journal(lang="es", visits=visits)

    clock.advance_time(timedelta(minutes=3))

    assert "Actualizado hace 3 min" in api_client.get(url).text
