{% extends "layout.html" %}

{% block revision_date %}Updated January 8, 2027{% endblock %}

{% block highlights %}
<h2>In short</h2>
<ul>
  <li>Your clients, visits and photos live on your phone.</li>
  <li>Nothing about a stay is uploaded until you share its journal.</li>
  <li>We don’t keep your email address.</li>
  <li>No ads, analytics, cookies or tracking.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>What stays on your phone</h2>
<p>Clients, pets, stays, visits, photos, report cards and PDFs are made and kept on your phone, and
  may be part of its own backups. The owner names, phone numbers and pet notes in your client
  records, and GPS coordinates, are never sent to us.</p>
<p>Report cards and PDFs go out through the app you choose, such as Messages or WhatsApp, not
  through our server.</p>

<h2>Location</h2>
<p>With your permission, the app reads your location once, when you start a visit. It never does so
  during or between visits, or in the background. Your phone’s own map service (Apple or Google)
  turns that position into a street and town, without a house number.</p>

<h2>What we store for your account</h2>
<ul>
  <li><strong>A fingerprint of your email address.</strong> It is a keyed hash, which recognizes the
    address when you sign in. The address itself is held, encrypted, only until your sign-in code is
    sent.</li>
  <li><strong>Your business profile:</strong> name, logo, default language and accent color.</li>
  <li><strong>Your plan</strong> and, after a purchase, the store’s receipt with its status and
    dates. We never see your payment details.</li>
  <li><strong>Short-lived security records:</strong> fingerprints of sign-in codes and IP addresses,
    which limit guessing. They are deleted within a day.</li>
</ul>

<h2>What we store when you share a journal</h2>
<p>For that stay only: the pets’ names, the client’s language, when the stay ends, when the journal
  was last opened, and each visit’s times, street and town, tasks, medication, note and photos.
  Hidden photo data, such as location, is removed. Whatever you write in a note appears as
  written.</p>
<p>Journals belong to your pseudonymous account, so that deleting the account removes them, and they
  show your business name.</p>
<p>Anyone who has the link can open the journal, with no account. The page shows no future dates and
  asks search engines not to list it.</p>

<h2>How long we keep it</h2>
<ul>
  <li>A journal link stops working 72 hours after the stay ends, or as soon as we receive your
    request to revoke it. Its visits and photos are then deleted. We keep only the link, its
    language and its dates, to say that the journal is no longer available.</li>
  <li>An upload that never becomes part of a shared journal is deleted after 24 hours.</li>
  <li>Everything else is kept until you delete your account.</li>
</ul>

<h2>Who else handles data</h2>
<p>Our hosting provider stores the data above, and our email provider delivers sign-in codes. Apple
  or Google processes purchases and confirms them to us. We sell nothing about you. Our application
  logs contain no email address, IP address, code or journal link.</p>

<h2>Your choices and contact</h2>
<p>In Settings you can edit your profile, revoke all journals or delete your account. Deleting it
  removes your profile, logo, purchase records, journals and photos from our server, and your
  records from that phone.</p>
<p>We use this data only to provide Visitail and keep it secure. You can complain to your data
  protection authority. To ask for a copy, a correction or the removal of data, as a sitter or as a
  pet owner, write to us:</p>
{% endblock %}
