import type { StringTable } from '../en';

export const settings: StringTable['settings'] = {
  title: 'Réglages',
  editProfile: 'Nom, logo et couleur',
  profileUnsynced: 'Enregistré, à synchroniser',
  preferences: 'Préférences',
  language: 'Langue',
  appearance: 'Apparence',
  system: 'Auto',
  systemDetail: 'Suit le réglage du téléphone',
  light: 'Claire',
  dark: 'Sombre',
  data: 'Vos données',
  localRecords: 'Vos données sont sur ce téléphone',
  localRecordsDetail:
    'Le serveur de Visitail ne garde que votre profil, votre offre et les journaux partagés. Laissez la sauvegarde du téléphone activée.',
  about: 'À propos',
  legal: {
    privacy: 'Confidentialité',
    terms: 'Conditions d’utilisation',
    privacyShort: 'Confidentialité',
    termsShort: 'Conditions',
    openFailed: 'Impossible d’ouvrir la page. Vérifiez qu’un navigateur est installé.',
  },
  version: 'Visitail version {{version}}',
  account: 'Compte',
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos clients et visites restent sur ce téléphone. Vous les retrouverez en vous reconnectant.',
    pendingRevocations_one:
      '{{count}} lien de journal révoqué fonctionne encore, faute de connexion. Si vous vous déconnectez, il restera actif jusqu’à votre reconnexion ou son expiration.',
    pendingRevocations_other:
      '{{count}} liens de journal révoqués fonctionnent encore, faute de connexion. Si vous vous déconnectez, ils resteront actifs jusqu’à votre reconnexion ou leur expiration.',
  },
};
