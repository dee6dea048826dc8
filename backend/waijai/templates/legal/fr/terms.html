{% extends "legal/base.html" %}
{% block title %}Conditions d’utilisation{% endblock %}
{% block content %}
<p>Ces conditions sont un accord entre vous et {{ operator_name }}, qui exploite Waijai. Vous les acceptez en créant un compte. Vous devez avoir au moins 18 ans.</p>

<h2>Ce que fait Waijai</h2>
<p>Waijai met en relation des familles de Bangkok avec des nounous et des aides ménagères. Nous ne sommes ni un employeur ni une agence. La famille et l’aide conviennent directement du travail, du salaire et de l’éventuel permis de travail, et chacune doit respecter la loi thaïlandaise.</p>

<h2>Ce que cela coûte</h2>
<ul>
  <li>Les aides ne paient jamais. Signalez toute personne qui vous demande des frais ou vos documents.</li>
  <li>Une famille peut ouvrir 5 profils gratuitement. L’accès complet demande un abonnement mensuel, qui paie l’application et jamais le travail d’une aide.</li>
  <li>Un abonnement se renouvelle jusqu’à sa résiliation là où vous l’avez acheté. Supprimer votre compte ne le résilie pas.</li>
</ul>

<h2>Nos vérifications</h2>
<p>Nous examinons la vidéo, la pièce d’identité et les antécédents de chaque aide avant que les familles voient son profil. Le profil indique les vérifications faites et leur date. Une vérification n’est pas une garantie : rencontrez la personne et demandez des références avant de décider.</p>

<h2>Règles de conduite</h2>
<ul>
  <li>Utilisez vos propres nom, vidéo et documents, et gardez vos informations exactes.</li>
  <li>Pas de harcèlement, de menaces, de fraude, de discrimination ni de contenu sexuel. Nous ne tolérons aucun contenu ni utilisateur abusif.</li>
  <li>Ne copiez ni ne partagez la vidéo, le profil ou les messages d’autrui.</li>
</ul>
<p>Vous pouvez signaler ou bloquer toute personne. Nous examinons les signalements et pouvons avertir un utilisateur ou suspendre un compte.</p>

<h2>Votre contenu</h2>
<p>Ce que vous envoyez ou écrivez reste à vous. Vous nous autorisez à le stocker, le convertir, le traduire et l’afficher autant que l’application le nécessite, comme le décrit la <a href="/legal/privacy?lang={{ language }}">politique de confidentialité</a>.</p>

<h2>Traductions et indications</h2>
<p>Les traductions et les motifs de recommandation sont produits par une machine et peuvent être erronés. Les notes sur le droit du travail sont indicatives et ne sont pas un conseil juridique.</p>

<h2>Partir</h2>
<p>Vous pouvez <a href="/legal/delete-account">supprimer votre compte</a> à tout moment. Pour une question sur ces conditions ou pour contester une suspension, <a href="/legal/contact?lang={{ language }}">contactez-nous</a>.</p>
{% endblock %}
