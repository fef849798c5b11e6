import type { StringTable } from '../en';

export const journal: StringTable['journal'] = {
  share: 'Partager le journal',
  revoke: 'Révoquer le journal',
  retryNow: 'Réessayer',
  renewPro: 'Renouveler Pro',
  proBadge: 'Pro',
  opened: 'Ouvert : {{time}}',
  notOpened: 'Pas encore ouvert',
  ownerMessage:
    '{{businessName}} : suivez chaque visite rendue à {{petNames}} dans votre journal privé. {{url}}',
  states: {
    locked: {
      title: 'Journal en direct',
      detail: 'Passez à Pro pour partager un lien privé avec toutes les visites et photos.',
    },
    proExpired: {
      title: 'Journal en direct',
      detail: 'Votre abonnement Pro a pris fin. Renouvelez-le pour partager ce journal.',
    },
    notShared: {
      title: 'Journal en direct',
      detail:
        'Un lien privé montre à votre client chaque visite et chaque photo, sans appli ni compte.',
    },
    sharing: { title: 'Journal en direct', detail: 'Création du lien privé…' },
    unconfirmed: {
      title: 'Partage interrompu',
      detail: 'Partagez à nouveau pour obtenir le lien.',
    },
    live: { title: 'Journal en ligne', detail: 'Expire le {{time}}' },
    paused: { title: 'Journal en pause', detail: 'Expire le {{time}}' },
    revoking: {
      title: 'Révocation en cours',
      detail: 'La page et ses photos seront supprimées.',
    },
    revoked: {
      title: 'Journal révoqué',
      detail: 'Le lien ne fonctionne plus. Un nouveau partage en crée un autre.',
    },
    expired: {
      title: 'Journal expiré',
      detail: 'Le lien ne fonctionne plus. Un nouveau partage en crée un autre.',
    },
    closed: {
      title: 'Journal fermé',
      detail:
        'Un journal se ferme 3 jours après la fin du séjour. Le PDF garde toutes les visites.',
    },
  },
  shareSheet: {
    subtitle: 'Toute personne ayant le lien peut l’ouvrir jusqu’au {{time}}.',
    sms: 'Envoyer par SMS',
    whatsapp: 'Envoyer par WhatsApp',
    recipient: 'À {{ownerName}}, {{inLanguage}}',
    copy: 'Copier le lien',
    copied: 'Lien copié',
    failed: 'Impossible d’envoyer le lien. Réessayez ou copiez-le.',
    linkInactive: 'Ce lien ne fonctionne plus.',
  },
  sync: {
    notUpToDate: 'Le journal n’est pas à jour',
    uploading: 'Envoi de vos dernières modifications…',
    waiting: 'Vos modifications sont enregistrées et partiront dès que Visitail sera joignable.',
    photoProgress_one: 'Photo envoyée : {{uploaded}} sur {{count}}',
    photoProgress_other: 'Photos envoyées : {{uploaded}} sur {{count}}',
    paused:
      'Les mises à jour nécessitent Pro. La page garde son dernier contenu tant que vous ne la révoquez pas.',
    conflict:
      'La page est plus récente que les données de ce téléphone, comme après la restauration d’une sauvegarde.',
    rejected:
      'Visitail n’a pas accepté les dernières modifications de ce séjour. Si cela persiste, mettez l’appli à jour.',
    failedPhotos_one:
      '{{count}} photo introuvable ou endommagée a été omise. Tout le reste est sur la page.',
    failedPhotos_other:
      '{{count}} photos introuvables ou endommagées ont été omises. Tout le reste est sur la page.',
  },
  visitStates: {
    local: 'En attente d’envoi',
    uploaded: 'Dans le journal',
    failed: 'Échec de l’envoi',
  },
  pendingRevocations: {
    title_one: 'Lien encore actif',
    title_other: 'Liens encore actifs',
    message_one: '{{count}} lien de journal sera désactivé dès que Visitail sera joignable.',
    message_other: '{{count}} liens de journal seront désactivés dès que Visitail sera joignable.',
  },
  notices: {
    review: 'Vérifier',
    outlastsPlanTitle: 'Pro prend fin le {{date}}',
    outlastsPlan_one:
      'Pour {{names}}, les mises à jour du journal cesseront avant la fin du séjour.',
    outlastsPlan_other:
      'Pour {{names}}, les mises à jour des journaux cesseront avant la fin des séjours.',
    paused: 'Les mises à jour nécessitent Pro. Le dernier contenu reste affiché pour {{names}}.',
  },
  replaceDialog: {
    title: 'Remplacer le journal ?',
    message:
      'La page est plus récente que les données de ce téléphone. Les visites et photos absentes de ce téléphone en seront retirées.',
    open: 'Remplacer le journal',
    confirm: 'Remplacer',
  },
  revokeDialog: {
    title: 'Révoquer ce journal ?',
    message:
      'Le lien cessera de fonctionner et la page sera supprimée. Vos visites restent sur ce téléphone.',
    confirm: 'Révoquer',
  },
  revokeAll: {
    label: 'Révoquer tous les journaux',
    description: 'En cas de téléphone perdu ou remplacé',
    title: 'Révoquer tous les journaux ?',
    message:
      'Tous les liens partagés, depuis n’importe quel téléphone, cesseront de fonctionner. Vos visites restent sur ce téléphone.',
    confirm: 'Tout révoquer',
    done: 'Tous les journaux sont révoqués',
    pending:
      'Les liens fonctionnent encore. Ils seront désactivés dès que Visitail sera joignable.',
  },
};
