{% extends "legal/base.html" %}
{% block title %}お問い合わせ{% endblock %}
{% block content %}
<p>サポート、データに関するご質問、停止への異議はメールでお寄せください。アカウントのメールアドレスからお送りください。</p>
<p>アプリからのご連絡が最も早く届きます。チャットからWaijaiチームに書くか、停止のお知らせで「異議を申し立てる」をタップしてください。</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>危険を感じたら</h2>
<p>警察は<a href="tel:191">191</a>、救急車は<a href="tel:1669">1669</a>に電話してください。当方への通報は、相手のプロフィール、求人、チャットから行えます。</p>
{% endblock %}
