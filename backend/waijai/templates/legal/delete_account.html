{% extends "legal/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<ul>
  <li>Your email address, profile, video, documents, and the photos and recordings that you sent are erased. This cannot be undone.</li>
  <li>Your hires end, your open offers are withdrawn and your job posts are removed.</li>
  <li>Messages that you sent stay with the other person, from “Deleted user”. The <a href="/legal/privacy">privacy policy</a> lists all that remains.</li>
  <li><strong>A subscription is not cancelled.</strong> Cancel it where you bought it.</li>
</ul>

{% if is_code_sent %}
<form class="card" method="post" action="/legal/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">Enter the 6-digit code we sent to {{ email }}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="danger">Delete my account</button>
</form>
<p><a href="/legal/delete-account">Get a new code</a></p>
{% else %}
<form class="card" method="post" action="/legal/delete-account">
  <label for="email">Email address of your account</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button>Email me a code</button>
</form>
{% endif %}
{% endblock %}
