{# The frame of every page. The title and link preview are neutral by default, because they stay in browser history and chat threads. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex, nofollow, noarchive, nosnippet">
    <meta name="referrer" content="no-referrer">
    <meta name="description" content="A page shared with you.">
    <meta property="og:title" content="Tuckleaf">
    <meta property="og:description" content="A page shared with you.">
    <title>{% block title %}Tuckleaf{% endblock %}</title>
    <link rel="stylesheet" href="/static/pages.css">
  </head>
  <body>
    <header class="masthead">
      <p class="brand">
        <svg viewBox="0 0 100 100" aria-hidden="true">
          <path fill="#fff" d="M76 23C47 22 27 36 27 58c0 3 .4 5.6 1.2 8L53 43.5c1.5-1.3 3.4.6 2.1 2.1L33 70.8C36.5 73.5 41 75 46.5 75 67 75 78 54 76 23Z"/>
          <path stroke="#fff" stroke-width="4.5" stroke-linecap="round" d="M31 68 22 78"/>
        </svg>
        Tuckleaf
      </p>
      <a class="exit-link" href="https://www.wikipedia.org/" rel="noreferrer">Leave this page</a>
    </header>
    <main>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
