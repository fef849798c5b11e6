{% extends "layout.html" %}

{% block revision_date %}Updated January 8, 2027{% endblock %}

{% block highlights %}
<h2>In short</h2>
<ul>
  <li>Free covers one client, with unlimited visits and full-quality cards.</li>
  <li>Pro adds unlimited clients and the live journal.</li>
  <li>Your photos and notes stay yours.</li>
  <li>Your records live on your phone, so keep it backed up.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>Using Visitail</h2>
<p>Visitail helps independent pet sitters record visits and report to owners. By using it you accept
  these terms. You sign in with a code sent to your email address, so keep that mailbox secure.</p>
<p>The care you provide is between you and your client. Visitail gives no veterinary advice, and
  never calculates or suggests a dose.</p>

<h2>Buying Pro</h2>
<ul>
  <li><strong>Yearly</strong> is a subscription. It renews each year, at the price your store shows,
    unless you cancel at least 24 hours before the period ends.</li>
  <li><strong>Lifetime</strong> is one payment, and lasts as long as Visitail is offered.</li>
</ul>
<p>The App Store or Google Play takes the payment and handles cancellations and refunds, under its
  own terms. Buying Lifetime, deleting your account or removing the app does not cancel a
  subscription: cancel it in your store account.</p>
<p>A purchase unlocks one Visitail account at a time. If you delete that account, you can restore
  the purchase on another.</p>

<h2>When Pro ends</h2>
<p>Your existing clients stay fully usable, with visits, report cards and PDFs. You can’t add
  clients beyond the Free limit or share new journals. Journals already shared stay readable until
  their links expire, but are no longer updated.</p>

<h2>Your content</h2>
<p>You own what you create. You allow us to store and show what you share, only to provide your
  journals. Make sure that you may share it, and that your client agrees to photos of their pets and
  home. Anyone who has a journal’s link can open it.</p>
<p>Don’t use Visitail for anything unlawful, abusive or misleading, and don’t interfere with the
  service. We may remove content or close an account that does.</p>

<h2>Your records</h2>
<p>Clients, stays and visits are kept on your phone. We hold no backup of them and can’t recover
  them from a lost phone. A journal is temporary: its link stops working 72 hours after the stay
  ends. Export a PDF of any stay that you want to keep.</p>

<h2>Availability and liability</h2>
<p>We work to keep Visitail running, but provide it as is and can’t promise that it is never
  interrupted, or that another app delivers your message. As far as the law allows, we are not
  liable for indirect losses, and our liability is limited to what you paid in the past 12 months.
  Your statutory rights are not affected.</p>

<h2>Leaving, changes and contact</h2>
<p>You can delete your account in Settings at any time. If these terms change, the new version
  appears here with its date. Questions are welcome:</p>
{% endblock %}
