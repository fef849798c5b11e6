{% extends "layout.html" %}

{% block revision_date %}Mise à jour le 8 janvier 2027{% endblock %}

{% block highlights %}
<h2>En bref</h2>
<ul>
  <li>Vos clients, vos visites et vos photos restent sur votre téléphone.</li>
  <li>Rien n’est envoyé sur un séjour tant que vous ne partagez pas son journal.</li>
  <li>Nous ne conservons pas votre adresse e-mail.</li>
  <li>Ni publicité, ni mesure d’audience, ni cookie, ni pistage.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>Ce qui reste sur votre téléphone</h2>
<p>Clients, animaux, séjours, visites, photos, comptes rendus et PDF sont créés et conservés sur
  votre téléphone, et peuvent figurer dans ses propres sauvegardes. Les noms des propriétaires, les
  numéros de téléphone et les notes sur les animaux de vos fiches clients, ainsi que les coordonnées
  GPS, ne nous sont jamais transmis.</p>
<p>Les comptes rendus et les PDF partent par l’application de votre choix, comme Messages ou
  WhatsApp, sans passer par notre serveur.</p>

<h2>Position</h2>
<p>Avec votre autorisation, l’application lit votre position une seule fois, au début d’une visite.
  Elle ne le fait jamais pendant ou entre les visites, ni en arrière-plan. Le service de
  cartographie de votre téléphone (Apple ou Google) en déduit la rue et la ville, sans numéro.</p>

<h2>Ce que nous conservons pour votre compte</h2>
<ul>
  <li><strong>Une empreinte de votre adresse e-mail.</strong> Ce hachage à clé reconnaît l’adresse
    quand vous vous connectez. L’adresse elle-même n’est gardée, chiffrée, que jusqu’à l’envoi de
    votre code de connexion.</li>
  <li><strong>Votre profil professionnel&nbsp;:</strong> nom, logo, langue par défaut et
    couleur.</li>
  <li><strong>Votre formule</strong> et, après un achat, le reçu de la boutique avec son état et ses
    dates. Nous ne voyons jamais vos données de paiement.</li>
  <li><strong>Des données de sécurité éphémères&nbsp;:</strong> les empreintes des codes de
    connexion et des adresses IP, qui limitent les tentatives. Elles sont supprimées sous 24
    heures.</li>
</ul>

<h2>Ce que nous conservons quand vous partagez un journal</h2>
<p>Pour ce séjour seulement&nbsp;: le nom des animaux, la langue du client, la fin du séjour, la
  dernière ouverture du journal et, pour chaque visite, les horaires, la rue et la ville, les
  tâches, les médicaments, la note et les photos. Les données cachées des photos, comme la position,
  sont effacées. Ce que vous écrivez dans une note apparaît tel quel.</p>
<p>Les journaux appartiennent à votre compte pseudonyme, afin que sa suppression les efface, et ils
  affichent le nom de votre entreprise.</p>
<p>Toute personne qui a le lien peut ouvrir le journal, sans compte. La page n’affiche aucune date
  future et demande aux moteurs de recherche de ne pas la référencer.</p>

<h2>Durée de conservation</h2>
<ul>
  <li>Le lien d’un journal cesse de fonctionner 72 heures après la fin du séjour, ou dès que nous
    recevons votre demande de révocation. Ses visites et ses photos sont alors supprimées. Nous ne
    gardons que le lien, sa langue et ses dates, pour indiquer que le journal n’est plus
    disponible.</li>
  <li>Un envoi qui ne rejoint aucun journal partagé est supprimé après 24 heures.</li>
  <li>Tout le reste est conservé jusqu’à la suppression de votre compte.</li>
</ul>

<h2>Qui d’autre traite des données</h2>
<p>Notre hébergeur stocke les données ci-dessus et notre prestataire d’e-mail achemine les codes de
  connexion. Apple ou Google traite les achats et nous les confirme. Nous ne vendons aucune de vos
  données. Les logs de notre application ne contiennent ni adresse e-mail, ni adresse IP, ni code,
  ni lien de journal.</p>

<h2>Vos choix et contact</h2>
<p>Dans les réglages, vous pouvez modifier votre profil, révoquer tous les journaux ou supprimer
  votre compte. La suppression efface de notre serveur votre profil, votre logo, vos achats
  enregistrés, vos journaux et vos photos, et efface vos données de ce téléphone.</p>
<p>Ces données servent uniquement à fournir Visitail et à le sécuriser. Vous pouvez saisir votre
  autorité de protection des données. Pour demander une copie, une rectification ou un effacement,
  que vous soyez pet-sitter ou propriétaire, écrivez-nous&nbsp;:</p>
{% endblock %}
