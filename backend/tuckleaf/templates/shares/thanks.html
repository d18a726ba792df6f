{% extends "base.html" %}

{% block content %}
<div class="status">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m4 12.5 5.5 5.5L20 6.5"/></svg>
  <h1>Thank you</h1>
  <p>Your read went to your friend, and to nobody else. Please keep what you saw between the two of you.</p>
</div>
{% include "shares/support.html" %}
{% endblock %}
