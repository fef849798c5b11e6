import pytest

from tests.support.images import create_jpeg, decode_image
from tests.support.journals import find_photo_paths
from tests.support.requests import get_error


@pytest.mark.parametrize(
    ("variant", "expected_type", "expected_size"),
    [
        ("full.jpg", "image/jpeg", (1600, 1200)),
        ("medium.webp", "image/webp", (640, 480)),
        ("small.webp", "image/webp", (320, 240)),
    ],
)
def test_photo_is_served_in_each_size(
    api_client, stay, visits, photo_key, variant, expected_type, expected_size
):
    stay.upload_photo(photo_key, create_jpeg((2000, 1500)))
    [path] = find_photo_paths(api_client.get(stay.share_journal(visits=visits)).text)

    response = api_client.get(path.replace("full.jpg", variant))

    assert response.headers["Content-Type"] == expected_type
    assert decode_image(response.content).size == expected_size


def test_repeated_upload_succeeds_and_stores_nothing_more(stay, photo_key, count_stored_items):
    stay.upload_photo(photo_key)
    expected_count = count_stored_items()

    response = stay.upload_photo(photo_key)

    assert (response.status_code, count_stored_items()) == (204, expected_count)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"<svg onload='alert(1)'/>", (422, "invalid_image"), id="not an image"),
        pytest.param(create_jpeg((800, 600))[:2000], (422, "invalid_image"), id="truncated"),
        pytest.param(bytes(10 * 1024 * 1024 + 1), (413, "image_too_large"), id="1 byte over"),
        pytest.param(bytes(11 * 1024 * 1024), (413, "body_too_large"), id="11 MB"),
    ],
)
def test_invalid_upload_is_refused_and_not_stored(
    stay, photo_key, count_stored_items, content, expected_error
):
    response = stay.upload_photo(photo_key, content)

    assert get_error(response) == expected_error
    assert count_stored_items() == 0


def test_photo_that_is_no_longer_listed_is_not_served(api_client, stay, visits):
    [path] = find_photo_paths(api_client.get(stay.share_journal(visits=visits)).text)

    stay.upload_snapshot(visits=[])

    assert get_error(api_client.get(path)) == (404, "photo_not_found")


def test_photo_is_not_served_under_the_link_of_another_stay(
    api_client, stay, visits, create_stay, sitter
):
    [path] = find_photo_paths(api_client.get(stay.share_journal(visits=visits)).text)
    other_url = create_stay(sitter).share_journal()

    response = api_client.get(other_url + path[path.index("/photos/") :])

    assert get_error(response) == (404, "photo_not_found")
