import type { ClientSeed } from '@dev/data/seedTypes';
import { DEMO_CLIENTS } from '@dev/demo/demoClients';

const LONGEST_OWNER_NAME =
  'Marie Roy-Beauchemin de La Rochefoucauld-Montmorency et Jean-Sébastien Tremblay';
const LONGEST_PET_NAME = 'Miso Alexandre de la Tour d’Auvergne III';

/** In both variants, the first client starts with "Marie Roy" and her first pet with "Miso". */
export function getClientSeeds(usesLongestContent: boolean): ClientSeed[] {
  if (!usesLongestContent) return DEMO_CLIENTS;

  const [firstClient, ...otherClients] = DEMO_CLIENTS;
  const pets: ClientSeed['pets'] = [
    {
      name: LONGEST_PET_NAME,
      photo: 'miso-1',
      notes: 'Se cache sous le lit dès qu’on sonne. Une demi-boîte matin et soir.',
      medications: [{ name: 'Amoxicilline-clavulanate', dose: '1 comprimé et demi' }],
    },
    ...Array.from({ length: 11 }, (_, index) => ({ name: `Chaton numéro ${index + 1}` })),
  ];
  return [{ ...firstClient, ownerName: LONGEST_OWNER_NAME, pets }, ...otherClients];
}
