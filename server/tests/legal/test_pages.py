import pytest


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/privacy?lang=en", "Privacy policy"),
        ("/privacy?lang=fr", "Politique de confidentialité"),
        ("/privacy?lang=es", "Política de privacidad"),
        ("/terms?lang=en", "Terms of use"),
        ("/terms?lang=fr", "Conditions d’utilisation"),
        ("/terms?lang=es", "Condiciones de uso"),
    ],
)
def test_page_is_served_in_each_language(api_client, url, expected_title):
    assert f"<h1>{expected_title}</h1>" in api_client.get(url).text


@pytest.mark.parametrize(
    ("lang", "accept_language", "expected_language"),
    [
        ("", "", "en"),
        ("", "fr-CA, fr;q=0.9, en;q=0.8", "fr"),
        ("", "de, en;q=0.2, ES;q=0.7", "es"),
        ("", "fr;q=0, es;q=invalid", "en"),
        ("es", "fr", "es"),
        ("FR-ca", "es", "fr"),
        ("de", "fr", "fr"),
    ],
)
def test_language_comes_from_the_query_then_the_header(
    api_client, lang, accept_language, expected_language
):
    response = api_client.get(f"/privacy?lang={lang}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}"' in response.text


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
@pytest.mark.parametrize("language", ["fr", "es"])
def test_translation_has_every_paragraph_of_the_english_page(api_client, path, language):
    def count_elements(language):
        html = api_client.get(path, params={"lang": language}).text
        return [html.count(tag) for tag in ("<h2>", "<p>", "<li>")]

    assert count_elements(language) == count_elements("en")
