<!doctype html>
<html lang="{{ language or 'en' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Waijai</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='legal.css') }}">
  </head>
  <body>
    <header>
      <img src="{{ url_for('static', filename='icon.svg') }}" alt="" width="36" height="36">
      Waijai
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer lang="en">
      <nav>
        <a href="/legal/terms">Terms</a>
        <a href="/legal/privacy">Privacy</a>
        <a href="/legal/contact">Contact</a>
        <a href="/legal/delete-account">Delete account</a>
      </nav>
      Waijai is run by {{ operator_name }}.
    </footer>
  </body>
</html>
