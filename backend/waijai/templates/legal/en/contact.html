{% extends "legal/base.html" %}
{% block title %}Contact us{% endblock %}
{% block content %}
<p>Write to us for help, to ask about your data or to appeal a suspension. Please use the email address of your account.</p>
<p>The quickest way is in the app: write to the Waijai team under Chats, or tap “Appeal” on the suspension notice.</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>In danger?</h2>
<p>Call the police on <a href="tel:191">191</a> or an ambulance on <a href="tel:1669">1669</a>. To report a person to us, use Report on their profile, job post or chat.</p>
{% endblock %}
