{% extends "base.html" %}

{% block accent %}brown{% endblock %}
{% block title %}{{ _("Stay journal") }}{% endblock %}

{% block body %}
<main class="unavailable">
  <div class="card notice">
    {% include "sleeping_cat.svg" %}
    {% if is_temporary %}
    <h1>{{ _("This journal can’t be loaded right now") }}</h1>
    <p>{{ _("The problem is on our side. Please try again in a few minutes.") }}</p>
    <a class="button" href="">{{ _("Try again") }}</a>
    {% else %}
    <h1>{{ _("This journal is no longer available") }}</h1>
    <p>{{ _("If you have a question, please contact your pet sitter.") }}</p>
    {% endif %}
  </div>
</main>
{% endblock %}
