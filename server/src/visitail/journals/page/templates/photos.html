{% from "icons.html" import render_icon %}
{% set photo_count = visit.photos | length %}
{% set cover = visit.photos[0] %}
{% set large_tile_count = 2 if photo_count in (2, 5) else 1 %}
<ul class="photos count-{{ photo_count }} {{ 'portrait' if cover.height > cover.width else 'landscape' }}">
  {% for photo in visit.photos %}
  {% set photo_id = visit_page.uploaded_photo_ids_by_key.get(photo.key) %}
  {% if photo_id %}
  {% set url = path ~ "/photos/" ~ photo_id %}
  {% set is_large = loop.index <= large_tile_count %}
  {% set is_first_on_page = loop.first and visit is sameas visit_page.visits[0] %}
  <li>
    <a href="{{ url }}/full.jpg" data-file-name="{{ visit.date }}-{{ photo_id.hex[:6] }}.jpg" data-caption="{{ visit.day_label }} · {{ visit.start_time_label }}">
      <picture>
        <source media="(min-width: 600px) and (min-resolution: 1.5dppx)" srcset="{{ url }}/{{ 'full.jpg' if is_large else 'medium.webp' }}">
        <img src="{{ url }}/{{ 'medium.webp' if is_large else 'small.webp' }}" width="{{ photo.width }}" height="{{ photo.height }}"
          alt="{% trans number=loop.index, total=photo_count %}Photo {{ number }} of {{ total }}{% endtrans %}"
          {% if is_first_on_page %} fetchpriority="high"{% else %} loading="lazy" fetchpriority="low"{% endif %}>
      </picture>
    </a>
  </li>
  {% elif phase == "no_longer_updated" %}
  <li class="placeholder">{{ render_icon("missing") }}{{ _("Photo not available") }}</li>
  {% else %}
  <li class="placeholder">{{ render_icon("uploading") }}{{ _("Photo on its way") }}</li>
  {% endif %}
  {% endfor %}
</ul>
