{% extends "legal/base.html" %}
{% block title %}{{ texts.unsubscribed }}{% endblock %}
{% block content %}
<p>{{ texts.settings_hint }}</p>
{% endblock %}
