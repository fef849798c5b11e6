<!doctype html>
<html lang="{{ lang }}" data-accent="{% block accent %}{% endblock %}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="referrer" content="no-referrer">
{# A link preview outlives the link, so the title never names a pet, a date or a place. #}
<title>{% block title %}{% endblock %}</title>
<meta property="og:title" content="{{ self.title() }}">
<link rel="icon" href="/static/favicon.svg" type="image/svg+xml">
<link rel="stylesheet" href="/assets/{{ assets_version }}/journal.css">
<script src="/assets/{{ assets_version }}/waitForFont.js"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
