{% set terms = "ข้อกำหนดการใช้งาน" %}
{% set privacy = "นโยบายความเป็นส่วนตัว" %}
{% set contact = "ติดต่อเรา" %}
{% set delete_account = "ลบบัญชี" %}
{% set operator = "ผู้ให้บริการ Waijai:" %}
{% set translation_notice = "หน้านี้แปลโดยโมเดล AI และอาจมีข้อผิดพลาด" %}
{% set read_original = "อ่านต้นฉบับภาษาอังกฤษ" %}
