{% extends "legal/base.html" %}
{% block title %}联系我们{% endblock %}
{% block content %}
<p>如需帮助、询问您的数据或对停用提出申诉，请写信给我们。请使用您账户的邮箱地址。</p>
<p>最快的方式是在应用内：在聊天中联系 Waijai 团队，或在停用通知中点按“申诉”。</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>遇到危险？</h2>
<p>报警请拨 <a href="tel:191">191</a>，叫救护车请拨 <a href="tel:1669">1669</a>。如要向我们举报某人，请在其资料、招聘信息或聊天中点击举报。</p>
{% endblock %}
