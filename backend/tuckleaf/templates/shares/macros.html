{# The parts of a snapshot. The app's preview draws the same parts with the same words. #}

{% macro format_date(date) %}{{ date.day }} {{ date.strftime("%B %Y") }}{% endmacro %}

{% macro render_introduction(snapshot, overline, default_heading, expiry_date) %}
<p class="overline">{{ overline }}</p>
{% set heading = snapshot.question or default_heading %}
<h1 class="user-text{{ ' long-heading' if heading | length > 80 }}" dir="auto">{{ heading }}</h1>
{% if snapshot.name %}
<p>About <bdi>{{ snapshot.name }}</bdi></p>
{% endif %}
<p class="caption">Shared with you in confidence. This link expires on <span class="expiry-date">{{ format_date(expiry_date) }}</span>.</p>
{% endmacro %}

{% macro render_entries(entries) %}
<ol class="plain-list" aria-label="Entries, oldest first">
  {% for entry in entries %}
  <li class="card entry">
    {% if entry.date %}
    <p class="caption">{{ format_date(entry.date) }}</p>
    {% endif %}
    <p class="user-text" dir="auto">{{ entry.text }}</p>
    {% if entry.dimension or entry.life_area or entry.kind %}
    <ul class="chips">
      {% if entry.dimension %}
      <li class="chip-dimension">{{ entry.dimension | capitalize }}</li>
      {% endif %}
      {% if entry.life_area %}
      <li class="chip-life-area">{{ "General" if entry.life_area == "other" else entry.life_area | capitalize }}</li>
      {% endif %}
      {% if entry.kind %}
      <li class="chip-kind">{{ entry.kind | capitalize }}</li>
      {% endif %}
    </ul>
    {% endif %}
  </li>
  {% endfor %}
</ol>
{% endmacro %}
