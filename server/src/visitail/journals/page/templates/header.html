{% from "icons.html" import render_icon %}
<header id="header">
  <div class="brand">
    {% if sitter.logo_version %}
    <img class="logo" src="{{ path }}/logo?v={{ sitter.logo_version }}" alt="" width="44" height="44">
    {% else %}
    <span class="monogram" aria-hidden="true">{{ business_name | monogram or render_icon("paw") }}</span>
    {% endif %}
    <p>{{ business_name }}</p>
  </div>
  <p class="overline">{{ _("Stay journal") }}</p>
  <h1{% if journal.title | length > 32 %} class="long"{% endif %}>{{ journal.title }}</h1>
  {% if journal.visit_count %}
  <p class="summary">
    <span>
      {% trans count=journal.visit_count %}{{ count }} visit{% pluralize %}{{ count }} visits{% endtrans %}
      {% if journal.photo_count %}
      · {% trans count=journal.photo_count %}{{ count }} photo{% pluralize %}{{ count }} photos{% endtrans %}
      {% endif %}
    </span>
    <span id="updated-label">{{ status.updated_label }}</span>
  </p>
  {% endif %}
  {% if phase == "visit_in_progress" %}
  <p class="banner tone-success">
    <span class="live-dot"></span>
    <strong>{% trans time=journal.in_progress_start_label %}Visit in progress since {{ time }}{% endtrans %}</strong>
  </p>
  {% elif phase == "ended" %}
  <p class="banner tone-accent">
    {{ render_icon("ended") }}
    <span><strong>{{ _("The stay has ended") }}</strong> {{ _("This journal will close soon. Save the photos you want to keep.") }}</span>
  </p>
  {% elif phase == "no_longer_updated" %}
  <p class="banner tone-info">
    {{ render_icon("paused") }}
    <span><strong>{{ _("This journal is no longer updated") }}</strong> {{ _("Recent visits may be missing. Ask your pet sitter for the latest news.") }}</span>
  </p>
  {% endif %}
</header>
