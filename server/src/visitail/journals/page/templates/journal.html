{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block accent %}{{ sitter.accent_color }}{% endblock %}
{% block title %}{{ business_name or _("Stay journal") }}{% endblock %}

{% block body %}
<div class="page" id="journal" data-path="{{ path }}" data-version="{{ status.version }}">
  {% include "header.html" %}
  <main>
    {% if not is_first_page %}
    <p class="pagination"><a class="button" href="{{ path }}">{{ render_icon("up") }}{{ _("Latest visits") }}</a></p>
    {% endif %}
    <div class="new-visit" role="status">
      <button class="button" id="new-visit-button" type="button" hidden>{{ render_icon("up") }}{{ _("New visit") }}</button>
    </div>
    {# timeline.js matches the children by id. #}
    <div class="timeline" id="timeline">
      {% for visit in visit_page.visits %}
        {% if loop.changed(visit.date) %}
        <div class="day" id="day-{{ visit.date }}">
          <h2>{{ visit.day_label }}</h2>
          <p class="zone" data-instant="{{ visit.started_at.isoformat() }}" data-offset-minutes="{{ visit.utc_offset_minutes }}">
            {{ _("Sitter’s time") }} <b>{{ visit.utc_offset_minutes | utc_offset }}</b>
          </p>
        </div>
        {% endif %}
        {% include "visit.html" %}
      {% endfor %}
      {% if not journal.visit_count %}
        <section class="card notice" id="no-visits">
          {% include "waiting_pets.svg" %}
          {% if phase == "live" %}
          <h2>{{ _("The first visit will appear here") }}</h2>
          <p>{{ _("Keep this link. Photos and notes are added after every visit.") }}</p>
          {% else %}
          <h2>{{ _("No visits in this journal") }}</h2>
          <p>{{ _("If you have a question, please contact your pet sitter.") }}</p>
          {% endif %}
        </section>
      {% endif %}
    </div>
    <div class="pagination" id="pagination" data-cursor="{{ visit_page.earlier_cursor or '' }}">
      {% if visit_page.earlier_cursor %}
      <a class="button" href="{{ path }}?before={{ visit_page.earlier_cursor }}">{{ _("Earlier visits") }}</a>
      {% elif visit_page.visits %}
      <p class="timeline-start">{{ render_icon("paw") }}{{ _("This is where the stay began") }}</p>
      {% endif %}
    </div>
  </main>
  <footer>{{ _("This journal is private. Only people with the link can see it.") }}</footer>
</div>
{% include "viewer.html" %}
<script type="module" src="/assets/{{ assets_version }}/main.js" fetchpriority="low"></script>
{% endblock %}
