{% set titles = {
  "en": {"privacy": "Privacy policy", "terms": "Terms of use"},
  "fr": {"privacy": "Politique de confidentialité", "terms": "Conditions d’utilisation"},
  "es": {"privacy": "Política de privacidad", "terms": "Condiciones de uso"},
}[lang] -%}
{% set other_page = "terms" if page == "privacy" else "privacy" -%}
<!doctype html>
<html lang="{{ lang }}" data-accent="pink">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ titles[page] }} · Visitail</title>
<link rel="icon" href="/static/favicon.svg" type="image/svg+xml">
<style>
{% include "styles/accents.css" %}
{% include "styles/base.css" %}
{% include "legal.css" %}
</style>
</head>
<body>
<header>
  <p class="wordmark"><img src="/static/favicon.svg" alt="" width="36" height="36">Visitail</p>
  <h1>{{ titles[page] }}</h1>
  <p class="revision-date">{% block revision_date required %}{% endblock %}</p>
  <nav>
    {% for code, name in [("en", "English"), ("fr", "Français"), ("es", "Español")] -%}
    <a href="?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}"{% if code == lang %} aria-current="page"{% endif %}>{{ name }}</a>
    {% endfor -%}
  </nav>
</header>
<main>
  <section class="card highlights">{% block highlights required %}{% endblock %}</section>
  <article class="card">
    {% block sections required %}{% endblock %}
    <p><a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
  </article>
</main>
<footer>
  <a class="button" href="/{{ other_page }}?lang={{ lang }}">{{ titles[other_page] }}</a>
</footer>
</body>
</html>
