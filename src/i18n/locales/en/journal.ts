export const journal = {
  share: 'Share journal',
  revoke: 'Revoke journal',
  retryNow: 'Retry now',
  renewPro: 'Renew Pro',
  proBadge: 'Pro',
  opened: 'Opened {{time}}',
  notOpened: 'Not opened yet',
  ownerMessage:
    '{{businessName}}: follow every visit with {{petNames}} in your private journal. {{url}}',
  states: {
    locked: {
      title: 'Live journal',
      detail: 'Upgrade to Pro to share one private link with every visit and photo.',
    },
    proExpired: {
      title: 'Live journal',
      detail: 'Your Pro plan has ended. Renew it to share this stay’s journal.',
    },
    notShared: {
      title: 'Live journal',
      detail: 'One private link shows the owner every visit and photo. No app or account needed.',
    },
    sharing: { title: 'Live journal', detail: 'Creating the private link…' },
    unconfirmed: {
      title: 'Sharing didn’t finish',
      detail: 'Share again to get the link.',
    },
    live: { title: 'Journal is live', detail: 'Expires {{time}}' },
    paused: { title: 'Journal is paused', detail: 'Expires {{time}}' },
    revoking: {
      title: 'Revoking the journal',
      detail: 'The page and its photos will be deleted.',
    },
    revoked: {
      title: 'Journal revoked',
      detail: 'The link no longer works. Sharing again creates a new one.',
    },
    expired: {
      title: 'Journal expired',
      detail: 'The link no longer works. Sharing again creates a new one.',
    },
    closed: {
      title: 'Journal closed',
      detail: 'A journal closes 3 days after its stay ends. The PDF keeps every visit.',
    },
  },
  shareSheet: {
    subtitle: 'Anyone with the link can open it until {{time}}.',
    sms: 'Send by SMS',
    whatsapp: 'Send by WhatsApp',
    recipient: 'To {{ownerName}}, {{inLanguage}}',
    copy: 'Copy link',
    copied: 'Link copied',
    failed: 'Couldn’t send the link. Try again, or copy it.',
    linkInactive: 'This link no longer works.',
  },
  sync: {
    notUpToDate: 'Journal not up to date',
    uploading: 'Uploading your latest changes…',
    waiting: 'Your changes are saved on this phone and upload when Visitail can be reached.',
    photoProgress_one: '{{uploaded}} of {{count}} photo uploaded',
    photoProgress_other: '{{uploaded}} of {{count}} photos uploaded',
    paused: 'Updates need Pro. The page still shows its last content until you revoke it.',
    conflict: 'The page is newer than this phone’s records, as happens after restoring a backup.',
    rejected:
      'Visitail couldn’t accept this stay’s latest changes. If it keeps happening, update the app.',
    failedPhotos_one:
      '{{count}} photo is missing or damaged and was left out. Everything else is on the page.',
    failedPhotos_other:
      '{{count}} photos are missing or damaged and were left out. Everything else is on the page.',
  },
  visitStates: { local: 'Waiting to upload', uploaded: 'In journal', failed: 'Upload failed' },
  pendingRevocations: {
    title_one: 'Link still active',
    title_other: 'Links still active',
    message_one: '{{count}} journal link stops working as soon as this phone reaches Visitail.',
    message_other: '{{count}} journal links stop working as soon as this phone reaches Visitail.',
  },
  notices: {
    review: 'Review',
    outlastsPlanTitle: 'Pro ends on {{date}}',
    outlastsPlan_one: 'The journal for {{names}} will stop updating before the stay ends.',
    outlastsPlan_other: 'The journals for {{names}} will stop updating before the stays end.',
    paused: 'Updates need Pro. The last content is still shown for {{names}}.',
  },
  replaceDialog: {
    title: 'Replace the journal?',
    message:
      'The page is newer than this phone’s records. Visits and photos that aren’t on this phone will be removed from it.',
    open: 'Replace journal',
    confirm: 'Replace',
  },
  revokeDialog: {
    title: 'Revoke this journal?',
    message: 'The link stops working and the page is deleted. Your visits stay on this phone.',
    confirm: 'Revoke',
  },
  revokeAll: {
    label: 'Revoke all journals',
    description: 'For a lost or replaced phone',
    title: 'Revoke all journals?',
    message:
      'Every link you’ve shared, from any phone, stops working. Your visits stay on this phone.',
    confirm: 'Revoke all',
    done: 'All journals revoked',
    pending: 'The links still work. They stop as soon as this phone reaches Visitail.',
  },
};
