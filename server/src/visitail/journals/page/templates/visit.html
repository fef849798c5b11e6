{% from "icons.html" import render_icon %}
<article class="card visit" id="visit-{{ visit.id }}">
  {% if visit.attention_label %}
  <p class="banner tone-warning">{{ render_icon("attention") }}<strong>{{ visit.attention_label }}</strong></p>
  {% endif %}
  <div>
    <div class="visit-title">
      <h3>{{ visit.time_range_label }}</h3>
      {% if visit.status == "in_progress" and phase == "visit_in_progress" %}
      <p class="chip tone-success"><span class="live-dot"></span>{{ _("In progress") }}</p>
      {% elif visit.duration_label %}
      <p class="duration">{{ visit.duration_label }}</p>
      {% endif %}
    </div>
    {% if visit.place_label %}
    <p class="detail">{{ render_icon("place") }}{{ visit.place_label }}</p>
    {% endif %}
    {% if visit.manual_time_label %}
    <p class="detail">{{ render_icon("manual") }}{{ visit.manual_time_label }}</p>
    {% endif %}
  </div>
  {% if visit.photos %}
  {% include "photos.html" %}
  {% endif %}
  {% if visit.tasks or visit.medications %}
  <ul class="chips">
    {% for task in visit.tasks %}
    <li class="chip task-{{ task.code }}">{{ render_icon(task.code) }}{{ task.label }}</li>
    {% endfor %}
    {% for medication in visit.medications %}
    <li class="chip medication-{{ medication.outcome }}">{{ render_icon(medication.outcome) }}{{ medication.label }}</li>
    {% endfor %}
  </ul>
  {% endif %}
  {% if visit.note %}
  <p class="note" dir="auto">{{ visit.note }}</p>
  {% endif %}
</article>
