export const billing = {
  title: 'Visitail Pro',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  headline: 'Every client.\nEvery visit, live.',
  upgradeHeadline: 'Pay once.\nKeep Pro for good.',
  upgradeMessage: 'Everything in your yearly plan, with no renewal to think about.',
  reasons: {
    client_limit: 'Free covers one client. Go Pro to add as many as you like.',
    journal: 'With Pro, one private link shows owners the whole stay.',
    settings: 'Take on as many clients as you like, and share a live journal of each stay.',
  },
  comparison: {
    free: 'Free',
    pro: 'Pro',
    clients: 'Clients',
    unlimited: 'Unlimited',
    journal: 'Live stay journal',
    visits: 'Unlimited visits',
    cards: 'Full-quality cards',
    pdf: 'Stay PDF',
    included: 'included',
    excluded: 'not included',
    rowLabel: '{{feature}}. Free: {{free}}. Pro: {{pro}}.',
  },
  products: {
    yearly: {
      name: 'Yearly',
      detail: 'Renews each year',
      purchase: 'Continue with Yearly',
      summary: '{{price}} a year',
      terms:
        'Your store account is charged {{price}} now, then each year unless you cancel at least 24 hours before the renewal. Cancel any time in your store settings.',
    },
    lifetime: {
      name: 'Lifetime',
      detail: 'Pay once',
      purchase: 'Continue with Lifetime',
      summary: '{{price}} once',
      terms: 'Your store account is charged {{price}} once. Nothing renews.',
    },
  },
  loadingPrices: 'Getting prices from the store…',
  storeUnavailable: {
    title: 'The store isn’t available',
    message: 'Check your connection, and that you’re signed in to the store.',
  },
  checkAgain: 'Check again',
  outcomes: {
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro starts as soon as the store confirms your payment.',
    },
    verification_delayed: {
      title: 'Confirming your purchase',
      message: 'It’s taking longer than usual. Don’t buy again: Pro starts once it’s confirmed.',
    },
    store_failed: {
      title: 'The store couldn’t finish',
      message: 'Check your connection and try again.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'This store account has no Visitail purchase.',
    },
    inactive: {
      title: 'That purchase has ended',
      message: 'It has expired or was refunded.',
    },
    other_account: {
      title: 'Used by another account',
      message: 'Sign in to Visitail with the email address that you bought Pro with.',
    },
    invalid: {
      title: 'Purchase not recognized',
      message: 'Try Restore. If you were charged, ask the store for a refund.',
    },
  },
  success: {
    title: 'Welcome to Pro',
    message: 'Unlimited clients and live journals are yours. Thank you!',
    actions: {
      client_limit: 'Add your next client',
      journal: 'Continue',
      settings: 'Done',
    },
  },
  cancelYearlyReminder:
    'Lifetime doesn’t end your yearly subscription. Cancel it in the store so that it doesn’t renew.',
  manageSubscription: 'Manage subscription',
  manageFailed: 'Couldn’t open the store. Open it yourself and go to Subscriptions.',
  plan: {
    names: {
      free: 'Free plan',
      renewing: 'Pro Yearly',
      ending: 'Pro Yearly',
      expired: 'Pro has expired',
      lifetime: 'Pro Lifetime',
    },
    details: {
      free: 'One client, unlimited visits',
      renewing: 'Renews on {{date}}',
      ending: 'Ends on {{date}}',
      expired:
        'Ended on {{date}}. Your clients and visits still work; new clients and journals need Pro.',
      lifetime: 'Unlimited clients and live journals',
    },
    upgrade: 'Upgrade to Pro',
    renew: 'Renew Pro',
    switchToLifetime: 'Get Lifetime',
  },
};
