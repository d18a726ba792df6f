{% extends "base.html" %}
{% from "shares/macros.html" import format_date, render_entries, render_introduction %}

{% block content %}
{{ render_introduction(snapshot, "Shared by a client", "Selected diary entries", expiry_date) }}
{% if snapshot.patterns %}
<section class="card">
  <h2 id="patterns">Pattern counts</h2>
  <table aria-labelledby="patterns">
    <thead>
      <tr>
        <th scope="col">Pattern</th>
        {% for days in snapshot.window_days %}
        <th scope="col">{{ days }} days</th>
        {% endfor %}
        <th scope="col">All</th>
      </tr>
    </thead>
    <tbody>
      {% for pattern in snapshot.patterns %}
      <tr>
        <th scope="row">{{ pattern.dimension | capitalize }} · {{ pattern.kind }}</th>
        {% for count in pattern.window_counts %}
        <td>{{ count }}</td>
        {% endfor %}
        <td><strong>{{ pattern.count }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  <p class="hint">From the selected entries alone, counted back from {{ format_date(creation_date) }}. Labels are automatic unless the writer changed them.</p>
</section>
{% endif %}
<h2>{{ snapshot.entries | length }} {{ "entry" if snapshot.entries | length == 1 else "entries" }}</h2>
{{ render_entries(snapshot.entries) }}
{% endblock %}
