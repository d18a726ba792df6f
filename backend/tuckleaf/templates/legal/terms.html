{% extends "base.html" %}
{% block title %}Terms · Tuckleaf{% endblock %}
{% block content %}
<h1>Terms</h1>
<div class="card notice">
  <p>Tuckleaf is a diary. It is not therapy, legal advice or an emergency service. In immediate danger, call your local emergency number.</p>
</div>

<h2>Your diary</h2>
<div class="card">
  <p>What you write belongs to you. You let us store and process it only to run Tuckleaf for you. You can export it or delete it at any time.</p>
  <p>Keep your password to yourself. If you forget it and haven’t set up recovery, we can’t let you back in.</p>
</div>

<h2>Wren and labels</h2>
<div class="card">
  <p>Wren is software, not a person. It gives no advice and no verdict. Its reflections and the labels on your entries are automatic, and can be wrong.</p>
</div>

<h2>Sharing</h2>
<div class="card">
  <p>You choose what to share and who gets the link. Your friends’ answers are their own. Don’t use Tuckleaf to harass anyone, to break the law or to get into someone else’s account.</p>
</div>

<h2>Tuckleaf Plus</h2>
<div class="card">
  <p>Diaries, patterns, shares and five reflections a month are free. Tuckleaf Plus makes reflections unlimited, for one account.</p>
  <p>The App Store or Google Play charges the price shown before you subscribe. It renews automatically unless you cancel in the store at least 24 hours before the period ends. The store handles refunds.</p>
  <p>Deleting the app or your account doesn’t cancel the subscription. When it ends, you keep everything you wrote.</p>
</div>

<h2>The service</h2>
<div class="card">
  <p>We work to keep Tuckleaf running and your backup safe, but can’t promise it will never be interrupted. Nothing here limits your rights under consumer law.</p>
</div>

<p class="caption">Questions: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. See also the <a href="/privacy">privacy page</a>.</p>
{% endblock %}
