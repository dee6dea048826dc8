{% extends "legal/base.html" %}
{% block title %}ติดต่อเรา{% endblock %}
{% block content %}
<p>เขียนถึงเราเพื่อขอความช่วยเหลือ สอบถามเรื่องข้อมูลของคุณ หรืออุทธรณ์การระงับบัญชี โปรดใช้อีเมลของบัญชีคุณ</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>ตกอยู่ในอันตราย?</h2>
<p>โทรหาตำรวจที่ <a href="tel:191">191</a> หรือรถพยาบาลที่ <a href="tel:1669">1669</a> หากต้องการรายงานบุคคลให้เราทราบ ให้กดรายงานในโปรไฟล์ ประกาศงาน หรือแชทของบุคคลนั้น</p>
{% endblock %}
