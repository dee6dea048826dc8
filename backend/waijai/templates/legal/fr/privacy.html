{% extends "legal/base.html" %}
{% block title %}Politique de confidentialité{% endblock %}
{% block content %}
<p>{{ operator_name }} est responsable des données de Waijai. Nous les utilisons uniquement pour faire fonctionner l’application et la garder sûre. Nous ne les vendons pas, et l’application ne contient ni publicité ni suivi.</p>

<h2>Ce que nous conservons</h2>
<ul>
  <li>Votre adresse e-mail, l’identifiant de votre compte Google si vous vous connectez avec Google, vos langues, vos réglages de notification et vos appareils connectés.</li>
  <li>Pour les aides : votre profil, votre année de naissance, votre vidéo, les photos de votre pièce d’identité et de l’éventuel permis de travail, votre accord pour la vérification des antécédents et les résultats de nos examens.</li>
  <li>Pour les familles : vos nom, quartier, présentation du foyer, annonces, profils aimés, notes privées, profils ouverts et état de l’abonnement.</li>
  <li>Le guide de la maison d’une famille : prénoms, âges, allergies et habitudes des enfants, notes et contacts. Le journal des enfants, avec ses photos.</li>
  <li>Vos messages avec leurs photos et enregistrements, vos offres, embauches, tâches, entretiens, références, signalements et blocages, ainsi que l’heure et la durée de vos appels. Les appels ne sont jamais enregistrés.</li>
</ul>
<p>Votre position ne quitte jamais votre téléphone. Nous retirons les données de localisation des vidéos et des photos.</p>

<h2>Qui les voit</h2>
<ul>
  <li>Les familles voient le profil, l’âge et la vidéo d’une aide approuvée. Elles ne voient jamais d’adresse e-mail, d’année de naissance ni de pièce d’identité.</li>
  <li>Les aides voient le nom, le quartier, la présentation du foyer et les annonces d’une famille.</li>
  <li>Une aide ne voit le guide de la maison que pendant son emploi. Son téléphone en garde une copie pour l’ouvrir hors ligne.</li>
  <li>Une référence publiée apparaît sur le profil ou les annonces de la personne concernée, sans le nom de son auteur.</li>
  <li>Seuls nos administrateurs voient les pièces d’identité, et chaque consultation est consignée.</li>
  <li>Les administrateurs voient votre adresse e-mail, vos annonces, ainsi que l’autre partie et les dates de vos embauches. Ils peuvent tenir des notes sur votre compte, effacées avec lui et absentes de votre export.</li>
  <li>Les administrateurs ne voient les messages que dans un signalement, qui garde une copie des 50 derniers. Un fichier parmi eux reste jusqu’à la décision, même si son expéditeur le supprime.</li>
  <li>Nos administrateurs lisent votre conversation avec l’équipe Waijai, photos comprises. Elle est effacée avec votre compte. Pendant une suspension, nous envoyons nos réponses à votre adresse e-mail.</li>
  <li>Les messages qui sont traduits, et les autres textes que vous écrivez pour un autre utilisateur, sont envoyés à notre propre serveur de traduction.</li>
</ul>

<h2>Durée de conservation</h2>
<p>Si une notification reste non lue, nous vous indiquons par e-mail son expéditeur et son type, jamais le texte d’un message. Vous pouvez désactiver ces e-mails dans les Réglages.</p>
<p>Nous gardons vos données tant que vous avez un compte. Les notifications sont effacées après 90 jours, et les fichiers jamais soumis après 30 jours.</p>
<p>Supprimer votre compte efface votre adresse e-mail, votre profil, votre vidéo, vos documents, les photos et enregistrements envoyés, vos annonces, profils aimés et guides de la maison, les références à votre sujet et les tâches que vous avez ajoutées. Sont conservés :</p>
<ul>
  <li>La référence d’une famille sur une aide, sans le nom de la famille.</li>
  <li>L’accord de chaque embauche, avec les deux noms tels qu’ils étaient à son acceptation.</li>
  <li>Le calendrier et les relevés de paie de chaque embauche, avec ses congés, jours de maladie et avances.</li>
  <li>Les messages et offres que vous avez envoyés, et les dates des embauches, entretiens et appels. L’autre personne les voit comme venant d’« Utilisateur supprimé ».</li>
  <li>Les signalements, leurs preuves et le journal des actions de nos administrateurs.</li>
  <li>Une empreinte irréversible de votre adresse e-mail. Elle sert uniquement à reporter une suspension, une vérification des antécédents défavorable, des signalements ouverts ou les profils gratuits utilisés sur un nouveau compte à la même adresse. Nous gardons la même empreinte de chaque adresse que vous avez utilisée.</li>
</ul>

<h2>Vos choix</h2>
<p>Dans les Réglages, vous pouvez exporter vos données ou supprimer votre compte. Nous gardons un export 3 jours. Vous pouvez aussi <a href="/legal/delete-account">le supprimer ici</a>. Pour une correction, un retrait de consentement ou une réclamation, écrivez à <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
<p>Dans les réglages, vous pouvez aussi changer d’adresse e-mail, voir le nom de vos téléphones connectés et les déconnecter. Si vous perdez votre boîte mail, écrivez-nous : nous pouvons transférer votre compte vers une nouvelle adresse.</p>
{% endblock %}
