{% extends "base.html" %}
{% from "shares/macros.html" import render_entries, render_introduction %}

{% block content %}
{% if errors %}
<div class="card error-summary" role="alert">
  <p><strong>Your read hasn’t been sent yet.</strong> Everything you typed is still here.</p>
  <p><a href="#{{ errors | first }}">See what to change</a></p>
</div>
{% endif %}
{{ render_introduction(snapshot, "A friend asks", "What’s your honest read?", expiry_date) }}
{% if state != "open" %}
<section class="card notice">
  {% if state == "answered" %}
  <h2>You’ve already answered</h2>
  <p>Your friend has your read. If there’s more to say, tell them when you can talk in private.</p>
  {% else %}
  <h2>This link isn’t taking more reads</h2>
  <p>You can still read what your friend shared, and tell them what you think when you can talk in private.</p>
  {% endif %}
  {% if values.standsOut or values.wantYouToKnow %}
  <h3>This wasn’t sent, so copy it if you’d like to keep it</h3>
  {% for text in [values.standsOut, values.wantYouToKnow] if text %}
  <p class="user-text" dir="auto">{{ text }}</p>
  {% endfor %}
  {% endif %}
</section>
{% endif %}
{{ render_entries(snapshot.entries) }}
{% include "shares/response_form.html" if state == "open" else "shares/support.html" %}
{% endblock %}
