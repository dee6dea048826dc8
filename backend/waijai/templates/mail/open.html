{% extends "legal/base.html" %}
{% block title %}{{ texts.subject }}{% endblock %}
{% block content %}
<p>{{ texts.open_hint }}</p>
<a class="button" href="waijai://notifications">{{ texts.open }}</a>
{% endblock %}
