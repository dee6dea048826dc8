{% set terms = "利用規約" %}
{% set privacy = "プライバシーポリシー" %}
{% set contact = "お問い合わせ" %}
{% set delete_account = "アカウントの削除" %}
{% set operator = "Waijaiの運営者：" %}
{% set translation_notice = "このページはAIモデルによる翻訳で、誤りを含むことがあります。" %}
{% set read_original = "英語の原文を読む" %}
