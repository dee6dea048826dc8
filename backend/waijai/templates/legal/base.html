{% set page_language = language or "en" -%}
{% import "legal/" ~ page_language ~ "/labels.html" as labels -%}
<!doctype html>
<html lang="{{ page_language }}">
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
      {% if is_translated %}
      <p class="translation-notice" role="note">
        {{ labels.translation_notice }} <a href="?lang=en">{{ labels.read_original }}</a>
      </p>
      {% endif %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav>
        <a href="/legal/terms?lang={{ page_language }}">{{ labels.terms }}</a>
        <a href="/legal/privacy?lang={{ page_language }}">{{ labels.privacy }}</a>
        <a href="/legal/contact?lang={{ page_language }}">{{ labels.contact }}</a>
        <a href="/legal/delete-account">{{ labels.delete_account }}</a>
      </nav>
      {% if language_names %}
      <nav>
        {% for code, name in language_names.items() %}
        <a href="?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}">{{ name }}</a>
        {% endfor %}
      </nav>
      {% endif %}
      {{ labels.operator }} {{ operator_name }}
    </footer>
  </body>
</html>
