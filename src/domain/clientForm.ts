import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { parsePhoneInput, type PhoneInput } from './phoneNumber';
import { countCharacters, normalizeLine } from './text';
import { CHANNELS, LANGUAGES, SPECIES, type Client, type Medication, type Pet } from './types';

import {
  MAX_DOSE_LENGTH,
  MAX_MEDICATION_NAME_LENGTH,
  MAX_OWNER_NAME_LENGTH,
  MAX_PET_NAME_LENGTH,
  MAX_PET_NOTES_LENGTH,
} from '@/config/limits';

export interface PetProfile extends Pet {
  /** Excludes the archived medications. */
  medications: Medication[];
  /** A removed pet is archived when it has history, and deleted otherwise. */
  hasHistory: boolean;
}

/** The identifiers are not named `id`, which `useFieldArray` reserves for its own keys. */
export interface PetValues extends Pick<Pet, 'name' | 'species' | 'photoUri'> {
  petId: string;
  notes: string;
  medications: { medicationId: string; name: string; dose: string }[];
}

export interface ClientValues extends Pick<Client, 'ownerName' | 'phone' | 'channel' | 'lang'> {
  pets: PetValues[];
}

export interface ClientFormInput extends Omit<ClientValues, 'phone'> {
  phone: PhoneInput;
}

export function createPetValues(petId: string): PetValues {
  return { petId, name: '', species: 'dog', photoUri: null, notes: '', medications: [] };
}

export function toPetValues(pet: PetProfile): PetValues {
  return {
    petId: pet.id,
    name: pet.name,
    species: pet.species,
    photoUri: pet.photoUri,
    notes: pet.notes ?? '',
    medications: pet.medications.map(({ id, name, dose }) => ({ medicationId: id, name, dose })),
  };
}

type Schema<Output, Input = Output> = z.ZodType<Output, z.ZodTypeDef, Input>;

function createTextSchema(
  t: TFunction,
  max: number,
  normalizeText = normalizeLine
): Schema<string> {
  return z
    .string()
    .transform((text) => normalizeText(text))
    .refine((text) => countCharacters(text) <= max, t('common.tooLong', { max }));
}

function createPhoneSchema(t: TFunction): Schema<string, PhoneInput> {
  return z.custom<PhoneInput>().transform((input, refinement) => {
    const phone = parsePhoneInput(input);
    if (phone) return phone;

    const isBlank = normalizeLine(input.text) === '';
    const message = t(isBlank ? 'clients.errors.phoneRequired' : 'clients.errors.phoneInvalid');
    refinement.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

function createPetSchema(t: TFunction): Schema<PetValues> {
  const medicationSchema = z
    .object({
      medicationId: z.string(),
      name: createTextSchema(t, MAX_MEDICATION_NAME_LENGTH),
      dose: createTextSchema(t, MAX_DOSE_LENGTH),
    })
    .refine(({ name, dose }) => name !== '' || dose === '', {
      path: ['name'],
      message: t('clients.errors.medicationNameRequired'),
    })
    .refine(({ name, dose }) => dose !== '' || name === '', {
      path: ['dose'],
      message: t('clients.errors.doseRequired'),
    });

  return z.object({
    petId: z.string(),
    name: createTextSchema(t, MAX_PET_NAME_LENGTH).refine(
      (name) => name !== '',
      t('clients.errors.petNameRequired')
    ),
    species: z.enum(SPECIES),
    photoUri: z.string().nullable(),
    notes: createTextSchema(t, MAX_PET_NOTES_LENGTH, (text) => text.trim()),
    // A row that was added and left blank is dropped instead of reported.
    medications: z
      .array(medicationSchema)
      .transform((rows) => rows.filter(({ name }) => name !== '')),
  });
}

export function createClientFormSchema(t: TFunction): Schema<ClientValues, ClientFormInput> {
  return z.object({
    ownerName: createTextSchema(t, MAX_OWNER_NAME_LENGTH).refine(
      (name) => name !== '',
      t('clients.errors.ownerNameRequired')
    ),
    phone: createPhoneSchema(t),
    channel: z.enum(CHANNELS),
    lang: z.enum(LANGUAGES),
    pets: z.array(createPetSchema(t)),
  });
}
