{% set terms = "使用条款" %}
{% set privacy = "隐私政策" %}
{% set contact = "联系我们" %}
{% set delete_account = "注销账户" %}
{% set operator = "Waijai 运营方：" %}
{% set translation_notice = "本页由 AI 模型翻译，可能有误。" %}
{% set read_original = "阅读英文原文" %}
