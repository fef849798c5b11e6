{% extends "layout.html" %}

{% block revision_date %}Mise à jour le 8 janvier 2027{% endblock %}

{% block highlights %}
<h2>En bref</h2>
<ul>
  <li>La formule gratuite couvre un client, avec des visites illimitées et des comptes rendus en
    pleine qualité.</li>
  <li>Pro ajoute les clients illimités et le journal en direct.</li>
  <li>Vos photos et vos notes restent les vôtres.</li>
  <li>Vos données sont sur votre téléphone&nbsp;: pensez à le sauvegarder.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>Utiliser Visitail</h2>
<p>Visitail aide les pet-sitters indépendants à consigner leurs visites et à en rendre compte aux
  propriétaires. En l’utilisant, vous acceptez ces conditions. Vous vous connectez avec un code
  envoyé par e-mail&nbsp;: protégez donc votre messagerie.</p>
<p>Votre prestation ne lie que vous et votre client. Visitail ne donne aucun conseil vétérinaire, et
  ne calcule ni ne suggère jamais de dose.</p>

<h2>Acheter Pro</h2>
<ul>
  <li><strong>La formule annuelle</strong> est un abonnement. Il se renouvelle chaque année, au prix
    affiché par votre boutique, sauf résiliation au moins 24 heures avant la fin de la période.</li>
  <li><strong>La formule à vie</strong> se paie une seule fois et dure tant que Visitail est
    proposé.</li>
</ul>
<p>L’App Store ou Google Play encaisse le paiement et gère les résiliations et les remboursements,
  selon ses propres conditions. Acheter la formule à vie, supprimer votre compte ou désinstaller
  l’application ne résilie pas un abonnement&nbsp;: résiliez-le depuis votre compte de la
  boutique.</p>
<p>Un achat débloque un seul compte Visitail à la fois. Si vous supprimez ce compte, vous pouvez
  restaurer l’achat sur un autre.</p>

<h2>Quand Pro prend fin</h2>
<p>Vos clients existants restent entièrement utilisables, avec visites, comptes rendus et PDF. Vous
  ne pouvez plus ajouter de clients au-delà de la limite gratuite ni partager de nouveaux journaux.
  Les journaux déjà partagés restent lisibles jusqu’à l’expiration de leur lien, mais ne sont plus
  mis à jour.</p>

<h2>Vos contenus</h2>
<p>Ce que vous créez vous appartient. Vous nous autorisez à stocker et à afficher ce que vous
  partagez, uniquement pour fournir vos journaux. Assurez-vous d’avoir le droit de le partager, et
  que votre client accepte les photos de ses animaux et de son domicile. Toute personne qui a le
  lien d’un journal peut l’ouvrir.</p>
<p>N’utilisez pas Visitail à des fins illicites, abusives ou trompeuses, et ne perturbez pas le
  service. Nous pourrions alors retirer un contenu ou fermer le compte.</p>

<h2>Vos données</h2>
<p>Clients, séjours et visites sont conservés sur votre téléphone. Nous n’en avons aucune sauvegarde
  et ne pouvons pas les récupérer si vous le perdez. Un journal est temporaire&nbsp;: son lien cesse
  de fonctionner 72 heures après la fin du séjour. Exportez en PDF les séjours que vous souhaitez
  garder.</p>

<h2>Disponibilité et responsabilité</h2>
<p>Nous veillons au bon fonctionnement de Visitail, mais le fournissons en l’état, sans pouvoir
  garantir l’absence d’interruption ni la remise de votre message par une autre application. Dans la
  mesure permise par la loi, nous ne répondons pas des dommages indirects, et notre responsabilité
  se limite aux sommes payées au cours des 12 derniers mois. Vos droits légaux restent
  inchangés.</p>

<h2>Départ, modifications et contact</h2>
<p>Vous pouvez supprimer votre compte à tout moment dans les réglages. Si ces conditions changent,
  la nouvelle version paraît ici avec sa date. Pour toute question&nbsp;:</p>
{% endblock %}
