{% extends "legal/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>These terms are an agreement between you and {{ operator_name }}, who runs Waijai. You accept them when you create an account. You must be 18 or older.</p>

<h2>What Waijai does</h2>
<p>Waijai introduces families in Bangkok to nannies and maids. We are not an employer or an agency. The family and the helper arrange the work, the pay and any work permit directly with each other, and each must follow Thai law.</p>

<h2>What it costs</h2>
<ul>
  <li>Helpers never pay. Report anyone who asks you for a fee or for your documents.</li>
  <li>A family can open 5 profiles for free. Full access needs a monthly subscription, which pays for the app and never for a helper’s work.</li>
  <li>A subscription renews until you cancel it where you bought it. Deleting your account does not cancel it.</li>
</ul>

<h2>Our checks</h2>
<p>We review each helper’s video, identity document and background check before families see the profile. The profile shows which checks were made and when. A check is not a guarantee: meet in person and ask for references before you decide.</p>

<h2>How to behave</h2>
<ul>
  <li>Use your own name, video and documents, and keep your details true.</li>
  <li>No harassment, threats, fraud, discrimination or sexual content. We tolerate no abusive content or users.</li>
  <li>Do not copy or share another person’s video, profile or messages.</li>
</ul>
<p>You can report or block anyone. We review reports, and may warn a user or suspend an account.</p>

<h2>Your content</h2>
<p>What you upload or write stays yours. You allow us to store, convert, translate and show it as far as the app needs, as the <a href="/legal/privacy?lang={{ language }}">privacy policy</a> describes.</p>

<h2>Translations and guidance</h2>
<p>Translations and recommendation reasons are made by a machine and can be wrong. Notes about labour law are guidance, not legal advice.</p>

<h2>Leaving</h2>
<p>You can <a href="/legal/delete-account">delete your account</a> at any time. To ask about these terms or appeal a suspension, <a href="/legal/contact?lang={{ language }}">contact us</a>.</p>
{% endblock %}
