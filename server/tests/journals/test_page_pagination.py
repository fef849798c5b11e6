import re

from tests.support.journals import build_visit


def build_visits(count):
    return [
        build_visit(startedAt=f"2027-03-09T12:{index:02}:00Z", note=f"Note {index}")
        for index in range(count)
    ]


def find_note_indexes(html):
    return [int(index) for index in re.findall(r"Note (\d+)", html)]


def find_cursor(html):
    return re.search(r'data-cursor="([^"]*)"', html)[1]


def test_first_page_holds_the_three_newest_visits(api_client, stay):
    url = stay.share_journal(visits=build_visits(5))

    assert find_note_indexes(api_client.get(url).text) == [4, 3, 2]


def test_earlier_page_is_unaffected_by_a_new_visit(api_client, stay):
    visits = build_visits(6)
    url = stay.share_journal(visits=visits[:5])
    cursor = find_cursor(api_client.get(url).text)

    stay.upload_snapshot(visits=visits)

    assert find_note_indexes(api_client.get(url, params={"before": cursor}).text) == [1, 0]


def test_refresh_returns_new_visits_and_those_already_loaded(api_client, stay):
    visits = build_visits(6)
    url = stay.share_journal(visits=visits[:5])
    cursor = find_cursor(api_client.get(url).text)

    stay.upload_snapshot(visits=visits)

    assert find_note_indexes(api_client.get(url, params={"through": cursor}).text) == [5, 4, 3, 2]
