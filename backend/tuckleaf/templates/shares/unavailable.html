{% extends "base.html" %}

{% block content %}
<div class="status">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M9 17H7A5 5 0 0 1 7 7h2m6 0h2a5 5 0 0 1 0 10h-2"/></svg>
  <h1>This link is no longer available.</h1>
  <p>You can close this page.</p>
</div>
{% endblock %}
