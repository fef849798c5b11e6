/** Text that an owner reads on the card, in the journal and in the PDF. */
export const report = {
  tasks: {
    fed: 'Fed',
    water: 'Fresh water',
    walk: 'Walk',
    litter: 'Litter',
    play: 'Play',
    urination: 'Pee',
    defecation: 'Poo',
    meds: 'Meds',
    medication_given: 'Medication given',
  },
  attention: 'Needs your attention: please read the note',
  attentionWithoutNote: 'Needs your attention: please get in touch',
  notGiven: 'Not given',
  manualTimes: 'Times entered by the sitter',
  manualEndTime: 'End time entered by the sitter',
  visitCompleted: 'Visit completed',
  since: 'Since {{time}}',
  locationUnavailable: 'Location unavailable',
  otherPets_one: '{{name}} and {{count}} other',
  otherPets_other: '{{name}} and {{count}} others',
};
