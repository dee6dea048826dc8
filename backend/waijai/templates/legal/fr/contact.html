{% extends "legal/base.html" %}
{% block title %}Nous contacter{% endblock %}
{% block content %}
<p>Écrivez-nous pour obtenir de l’aide, poser une question sur vos données ou contester une suspension. Utilisez l’adresse e-mail de votre compte.</p>
<p>Le plus rapide est dans l’application : écrivez à l’équipe Waijai depuis vos discussions, ou touchez « Contester » sur l’avis de suspension.</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>En danger ?</h2>
<p>Appelez la police au <a href="tel:191">191</a> ou une ambulance au <a href="tel:1669">1669</a>. Pour nous signaler une personne, utilisez Signaler sur son profil, son annonce ou dans la discussion.</p>
{% endblock %}
