{% extends "legal/base.html" %}
{% block title %}{{ texts.unsubscribe }}{% endblock %}
{% block content %}
<p>{{ texts.settings_hint }}</p>
<form method="post">
  <button>{{ texts.unsubscribe }}</button>
</form>
{% endblock %}
