{% set terms = "Terms" %}
{% set privacy = "Privacy" %}
{% set contact = "Contact" %}
{% set delete_account = "Delete account" %}
{% set operator = "Waijai is run by" %}
