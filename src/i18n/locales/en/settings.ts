export const settings = {
  title: 'Settings',
  editProfile: 'Edit name, logo and color',
  profileUnsynced: 'Saved here, syncs when online',
  preferences: 'Preferences',
  language: 'App language',
  appearance: 'Appearance',
  system: 'Automatic',
  systemDetail: 'Follows your phone’s setting',
  light: 'Light',
  dark: 'Dark',
  data: 'Your data',
  localRecords: 'Your records live on this phone',
  localRecordsDetail:
    'Visitail’s server keeps only your profile, your plan and the journals you share. Keep your phone’s backup on.',
  about: 'About',
  legal: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    privacyShort: 'Privacy',
    termsShort: 'Terms',
    openFailed: 'Couldn’t open the page. Check that a browser is installed.',
  },
  version: 'Visitail version {{version}}',
  account: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your clients and visits stay on this phone, and are back when you sign in again.',
    pendingRevocations_one:
      '{{count}} journal link that you revoked still works, because Visitail couldn’t be reached. If you sign out now, it stays open until you sign in again or it expires.',
    pendingRevocations_other:
      '{{count}} journal links that you revoked still work, because Visitail couldn’t be reached. If you sign out now, they stay open until you sign in again or they expire.',
  },
};
