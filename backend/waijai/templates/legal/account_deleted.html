{% extends "legal/base.html" %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
<p>There is no Waijai account for {{ email }} any more.</p>
<p>If you had a subscription, remember to cancel it where you bought it.</p>
{% endblock %}
