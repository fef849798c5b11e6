export const card = {
  title: 'Report card',
  subtitle: '{{language}} · for {{ownerName}}',
  preparing: 'Preparing the card…',
  send: 'Send to {{ownerName}}',
  saveImage: 'Save image',
  editVisit: 'Edit visit',
  sent: 'Card sent',
  sendAgain: 'Send again',
  backToToday: 'Back to Today',
  saved: 'Saved to your photos.',
  outdated: 'The visit has just changed. Check the new card, then try again.',
  sendFailed: 'Couldn’t send the card. Try again, or save the image and send it from your photos.',
  missingPhotos_one: '{{count}} photo can’t be opened and isn’t on the card.',
  missingPhotos_other: '{{count}} photos can’t be opened and aren’t on the card.',
  captureFailed: {
    title: 'Couldn’t create the card',
    message: 'The visit is saved. Check that your phone has free storage, then try again.',
  },
  saveDenied: {
    title: 'Allow saving to your photos',
    message:
      'Visitail needs your permission to add the card to your photos. You can still send it.',
  },
  smsBody: 'Here is the report card for {{petNames}} ({{date}}). – {{businessName}}',
  sample: {
    label: 'Sample report card',
    placeLabel: 'Maple Street',
    note: 'Bruno loved his walk, and Miso finished every bite before a nap in the sun.',
  },
};
