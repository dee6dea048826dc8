{% extends "legal/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>{{ operator_name }} is responsible for the data in Waijai. We use it only to run the app and keep it safe. We do not sell it, and the app has no advertising or tracking.</p>

<h2>What we store</h2>
<ul>
  <li>Your email address, your Google account ID if you sign in with Google, your languages, your notification settings and your signed-in devices.</li>
  <li>For helpers: your profile, year of birth, video, photos of your identity document and any work permit, your consent to a background check and the results of our reviews.</li>
  <li>For families: your name, district, household note, job posts, likes, private notes, opened profiles and subscription status.</li>
  <li>A family’s household guide: children’s first names, ages, allergies and routines, notes and contacts. The children’s day log, with its photos.</li>
  <li>Your messages with their photos and recordings, offers, hires, tasks, interviews, references, reports and blocks, and the time and length of your calls. Calls are never recorded.</li>
</ul>
<p>Your location never leaves your phone. We remove location tags from videos and photos.</p>

<h2>Who sees it</h2>
<ul>
  <li>Families see an approved helper’s profile, age and video. They never see an email address, year of birth or identity document.</li>
  <li>Helpers see a family’s name, district, household note and job posts.</li>
  <li>A helper sees a household guide only during her hire. Her phone keeps a copy so that it opens offline.</li>
  <li>A published reference shows on the profile or job posts of the person it is about, without its author’s name.</li>
  <li>Only our admins see identity documents, and each view is logged.</li>
  <li>Admins see your email address, your job posts, and who you were hired by or hired and when. They may keep notes about your account, which are erased with it and are not in your export.</li>
  <li>Admins see chat messages only in a report, which keeps a copy of the last 50. A file among them stays until the report is decided, even if its sender deletes it.</li>
  <li>Our admins read your conversation with the Waijai team, with its photos. It is erased with your account. While you are suspended, we send our answers to your email address.</li>
  <li>Messages that are translated, and other text that you write for another user, go to our own translation server.</li>
</ul>

<h2>How long we keep it</h2>
<p>If a notification stays unread, we email you who it is from and what kind it is, never the text of a message. You can turn these emails off in Settings.</p>
<p>We keep your data while you have an account. Notifications are erased after 90 days, and uploads that you never submit after 30 days.</p>
<p>Deleting your account erases your email address, profile, video, documents, the photos and recordings that you sent, job posts, likes, household guides, the references about you and the tasks you added. These remain:</p>
<ul>
  <li>A family’s reference about a helper, without the family’s name.</li>
  <li>The agreement of each hire, with both names as they were when it was accepted.</li>
  <li>The calendar and pay statements of each hire, with its leave, sick days and advances.</li>
  <li>Messages and offers that you sent, and the dates of hires, interviews and calls. The other person sees them from “Deleted user”.</li>
  <li>Reports, their evidence, and the log of our admins’ actions.</li>
  <li>A one-way fingerprint of your email address. It only carries a suspension, a failed background check, open reports or used free profiles to a new account with the same address. We keep the same fingerprint of each address that you used before.</li>
</ul>

<h2>Your choices</h2>
<p>In Settings you can export your data or delete your account. We keep an export for 3 days. You can also <a href="/legal/delete-account">delete it here</a>. To correct something, withdraw a consent or complain, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
<p>In Settings you can also change your email address, see your signed-in phones by name and sign any of them out. If you lose your mailbox, write to us and we can move your account to a new address.</p>
{% endblock %}
