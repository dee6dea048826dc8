{% set terms = "Conditions d’utilisation" %}
{% set privacy = "Politique de confidentialité" %}
{% set contact = "Nous contacter" %}
{% set delete_account = "Supprimer le compte" %}
{% set operator = "Waijai est exploité par" %}
{% set translation_notice = "Cette page a été traduite par un modèle d’IA et peut contenir des erreurs." %}
{% set read_original = "Lire l’original en anglais" %}
