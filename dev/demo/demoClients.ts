import type { ClientSeed } from '../data/seedTypes';

/** A week of work around today. The phone numbers are in ranges reserved for fiction. */
export const DEMO_CLIENTS: ClientSeed[] = [
  {
    ownerName: 'Marie Roy',
    phone: '+15145550134',
    channel: 'whatsapp',
    lang: 'en',
    pets: [
      {
        name: 'Miso',
        species: 'cat',
        photo: 'miso-1',
        medications: [{ name: 'Insulin', dose: '2 units' }],
      },
      {
        name: 'Pixel',
        species: 'cat',
        photo: 'pixel-1',
        notes: 'Hides under the bed. Half a can each.',
      },
    ],
    stays: [
      {
        dayOffsets: [-2, 5],
        visitsPerDay: 2,
        visits: [
          {
            start: [-2, 18, 40],
            durationMinutes: 35,
            tasks: ['fed', 'water', 'medication_given'],
            medicationOutcome: 'given',
            note: 'First evening went well. Pixel watched me from the hallway.',
            photos: ['pixel-2'],
            isCardSent: true,
          },
          {
            start: [-1, 7, 5],
            durationMinutes: 31,
            tasks: ['fed', 'water', 'litter', 'play', 'medication_given'],
            medicationOutcome: 'given',
            note: 'Miso met me at the door and finished every bite. Pixel came out for the feather wand, then napped in the sun.',
            photos: ['miso-1', 'pixel-2', 'miso-2'],
            isCardSent: true,
          },
          {
            start: [-1, 18, 58],
            durationMinutes: 33,
            tasks: ['fed', 'water', 'medication_given', 'custom:Plants watered'],
            medicationOutcome: 'given',
            note: 'Quiet evening. Pixel let me brush her for the first time!',
            photos: ['pixel-1', 'miso-2'],
            isCardSent: true,
          },
          {
            status: 'in_progress',
            durationMinutes: 18,
            tasks: ['fed', 'water'],
            photos: ['miso-2'],
          },
        ],
      },
    ],
  },
  {
    ownerName: 'Luis García',
    phone: '+15145550172',
    channel: 'whatsapp',
    lang: 'es',
    pets: [
      {
        name: 'Bruno',
        species: 'dog',
        photo: 'bruno-1',
        notes: 'Pulls toward squirrels. The harness hangs by the door.',
      },
    ],
    stays: [
      {
        dayOffsets: [-3, 24],
        visits: [
          {
            start: [-3, 12, 10],
            durationMinutes: 45,
            tasks: ['walk', 'water', 'urination'],
            note: 'Paseo largo por el barrio.',
            isCardSent: true,
          },
          {
            start: [-2, 12, 0],
            durationMinutes: 40,
            tasks: ['walk', 'water', 'play'],
            note: 'Jugamos a la pelota un buen rato.',
            photos: ['bruno-1'],
            isCardSent: true,
          },
          {
            start: [-1, 12, 5],
            durationMinutes: 45,
            tasks: ['walk', 'water', 'urination', 'defecation'],
            note: '¡Hoy Bruno hizo dos amigos en el parque!',
            photos: ['bruno-2'],
            isCardSent: true,
          },
        ],
      },
    ],
  },
  {
    ownerName: 'Chloé Lefèvre',
    phone: '+33639981234',
    channel: 'sms',
    lang: 'fr',
    pets: [
      {
        name: 'Nougat',
        species: 'dog',
        photo: 'nougat-1',
        medications: [{ name: 'Vermifuge', dose: '1 comprimé' }],
      },
    ],
    stays: [
      {
        dayOffsets: [-1, 3],
        visitsPerDay: 2,
        visits: [
          {
            start: [-1, 8, 15],
            timeSource: 'manual',
            tasks: ['fed', 'walk', 'urination'],
            note: 'Grand tour du parc, pattes essuyées au retour.',
            photos: ['nougat-2', 'nougat-1'],
            isCardSent: true,
          },
          {
            start: [-1, 17, 30],
            tasks: ['fed', 'water', 'play'],
            needsAttention: true,
            medicationOutcome: 'not_given',
            note: 'Nougat a recraché son comprimé. Puis-je le cacher dans du fromage ?',
            photos: ['nougat-1'],
            isCardSent: true,
          },
        ],
      },
    ],
  },
  {
    ownerName: 'Tom Baker',
    phone: '+14385550119',
    channel: 'sms',
    lang: 'en',
    pets: [{ name: 'Biscuit', species: 'dog', photo: 'biscuit-1' }],
    stays: [
      {
        dayOffsets: [0, 2],
        visits: [
          {
            minutesSinceEnd: 35,
            tasks: ['walk', 'water', 'play', 'defecation'],
            note: 'Biscuit carried his stick all the way home.',
            photos: ['biscuit-2', 'biscuit-1'],
          },
        ],
      },
    ],
  },
  {
    ownerName: 'Priya Shah',
    phone: '+15145550188',
    channel: 'whatsapp',
    lang: 'en',
    pets: [{ name: 'Olive', species: 'cat', photo: 'olive-1' }],
    stays: [
      {
        dayOffsets: [-4, -1],
        visits: [
          {
            start: [-4, 10, 0],
            tasks: ['fed', 'water', 'litter'],
            note: 'Olive inspected my bag, then my lap.',
            photos: ['olive-1'],
            isCardSent: true,
          },
          {
            start: [-3, 10, 10],
            tasks: ['fed', 'water', 'play'],
            note: 'Twenty minutes with the yarn.',
            photos: ['olive-2'],
            isCardSent: true,
          },
          {
            start: [-2, 9, 55],
            tasks: ['fed', 'water', 'litter'],
            note: 'All is well.',
            isCardSent: true,
          },
          {
            start: [-1, 10, 5],
            tasks: ['fed', 'water', 'litter', 'play'],
            note: 'Last visit. She was a joy. Welcome home!',
            photos: ['olive-2', 'olive-1'],
            isCardSent: true,
          },
        ],
      },
    ],
  },
  {
    ownerName: 'Émile Gagnon',
    phone: '+14185550156',
    channel: 'sms',
    lang: 'fr',
    pets: [{ name: 'Caramel', species: 'other', notes: 'Rabbit. Fresh hay at every visit.' }],
    stays: [{ dayOffsets: [2, 6] }],
  },
];
