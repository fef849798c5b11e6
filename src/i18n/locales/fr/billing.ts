import type { StringTable } from '../en';

export const billing: StringTable['billing'] = {
  title: 'Visitail Pro',
  restore: 'Restaurer',
  restorePurchases: 'Restaurer les achats',
  headline: 'Chaque client.\nChaque visite, en direct.',
  upgradeHeadline: 'Un seul paiement.\nPro pour toujours.',
  upgradeMessage: 'Tous les avantages de l’offre annuelle, sans renouvellement.',
  reasons: {
    client_limit: 'L’offre gratuite comprend un client. Avec Pro, ajoutez-en sans limite.',
    journal: 'Avec Pro, un lien privé montre tout le séjour à vos clients.',
    settings: 'Des clients illimités et un journal en direct pour chaque séjour.',
  },
  comparison: {
    free: 'Gratuit',
    pro: 'Pro',
    clients: 'Clients',
    unlimited: 'Illimités',
    journal: 'Journal en direct',
    visits: 'Visites illimitées',
    cards: 'Comptes rendus HD',
    pdf: 'PDF du séjour',
    included: 'inclus',
    excluded: 'non inclus',
    rowLabel: '{{feature}}. Gratuit : {{free}}. Pro : {{pro}}.',
  },
  products: {
    yearly: {
      name: 'Annuel',
      detail: 'Chaque année',
      purchase: 'Choisir l’offre annuelle',
      summary: '{{price}} par an',
      terms:
        'Votre compte de la boutique est débité de {{price}} maintenant, puis chaque année, sauf résiliation au moins 24 heures avant le renouvellement. Résiliable à tout moment dans la boutique.',
    },
    lifetime: {
      name: 'À vie',
      detail: 'Paiement unique',
      purchase: 'Choisir l’offre à vie',
      summary: '{{price}} une fois',
      terms:
        'Votre compte de la boutique est débité une seule fois de {{price}}, sans renouvellement.',
    },
  },
  loadingPrices: 'Chargement des prix…',
  storeUnavailable: {
    title: 'La boutique est indisponible',
    message: 'Vérifiez votre connexion et votre compte dans la boutique.',
  },
  checkAgain: 'Vérifier à nouveau',
  outcomes: {
    cancelled: {
      title: 'Achat annulé',
      message: 'Aucun montant n’a été débité.',
    },
    pending: {
      title: 'En attente d’approbation',
      message: 'Pro s’activera dès que la boutique aura confirmé le paiement.',
    },
    verification_delayed: {
      title: 'Achat en cours de confirmation',
      message: 'Cela prend plus de temps que prévu. Inutile de racheter : Pro s’activera ensuite.',
    },
    store_failed: {
      title: 'L’opération n’a pas abouti',
      message: 'Vérifiez votre connexion et réessayez.',
    },
    nothing_to_restore: {
      title: 'Rien à restaurer',
      message: 'Ce compte de la boutique n’a aucun achat Visitail.',
    },
    inactive: {
      title: 'Cet achat n’est plus actif',
      message: 'Il a expiré ou a été remboursé.',
    },
    other_account: {
      title: 'Utilisé par un autre compte',
      message: 'Connectez-vous à Visitail avec l’adresse utilisée lors de l’achat.',
    },
    invalid: {
      title: 'Achat non reconnu',
      message: 'Essayez de le restaurer. En cas de débit, demandez un remboursement à la boutique.',
    },
  },
  success: {
    title: 'Bienvenue dans Pro',
    message: 'À vous les clients illimités et les journaux en direct. Merci !',
    actions: {
      client_limit: 'Ajouter un client',
      journal: 'Continuer',
      settings: 'Terminé',
    },
  },
  cancelYearlyReminder:
    'L’offre à vie ne met pas fin à votre abonnement annuel. Résiliez-le dans la boutique.',
  manageSubscription: 'Gérer l’abonnement',
  manageFailed: 'Impossible d’ouvrir la boutique. Ouvrez-la et allez dans Abonnements.',
  plan: {
    names: {
      free: 'Offre gratuite',
      renewing: 'Pro annuel',
      ending: 'Pro annuel',
      expired: 'Pro a expiré',
      lifetime: 'Pro à vie',
    },
    details: {
      free: 'Un client, visites illimitées',
      renewing: 'Renouvellement le {{date}}',
      ending: 'Prend fin le {{date}}',
      expired:
        'Depuis le {{date}}. Vos clients et visites restent utilisables ; les nouveaux clients et les journaux nécessitent Pro.',
      lifetime: 'Clients illimités et journaux en direct',
    },
    upgrade: 'Passer à Pro',
    renew: 'Renouveler Pro',
    switchToLifetime: 'Passer à l’offre à vie',
  },
};
