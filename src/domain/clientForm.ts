import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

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

function createLengthCheck(t: TFunction, max: number): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => countCharacters(text) <= max, t('common.tooLong', { max }));
}

function createLineSchema(t: TFunction, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(normalizeLine), createLengthCheck(t, maxLength));
}

function createPhoneSchema(t: TFunction): z.ZodMiniType<string, PhoneInput> {
  const inputSchema = z
    .custom<PhoneInput>()
    .check(z.refine(({ text }) => normalizeLine(text) !== '', t('clients.errors.phoneRequired')));
  const parsedSchema = z.pipe(
    inputSchema,
    z.transform((input) => parsePhoneInput(input) ?? '')
  );
  return z.pipe(parsedSchema, z.string().check(z.minLength(1, t('clients.errors.phoneInvalid'))));
}

function createPetSchema(t: TFunction): z.ZodMiniType<PetValues, PetValues> {
  const medicationSchema = z
    .object({
      medicationId: z.string(),
      name: createLineSchema(t, MAX_MEDICATION_NAME_LENGTH),
      dose: createLineSchema(t, MAX_DOSE_LENGTH),
    })
    .check(
      z.refine(({ name, dose }) => name !== '' || dose === '', {
        path: ['name'],
        error: t('clients.errors.medicationNameRequired'),
      }),
      z.refine(({ name, dose }) => dose !== '' || name === '', {
        path: ['dose'],
        error: t('clients.errors.doseRequired'),
      })
    );

  return z.object({
    petId: z.string(),
    name: createLineSchema(t, MAX_PET_NAME_LENGTH).check(
      z.minLength(1, t('clients.errors.petNameRequired'))
    ),
    species: z.enum(SPECIES),
    photoUri: z.nullable(z.string()),
    notes: z.string().check(z.trim(), createLengthCheck(t, MAX_PET_NOTES_LENGTH)),
    // A row that was added and left blank is dropped instead of reported.
    medications: z.pipe(
      z.array(medicationSchema),
      z.transform((rows) => rows.filter(({ name }) => name !== ''))
    ),
  });
}

export function createClientFormSchema(t: TFunction): z.ZodMiniType<ClientValues, ClientFormInput> {
  return z.object({
    ownerName: createLineSchema(t, MAX_OWNER_NAME_LENGTH).check(
      z.minLength(1, t('clients.errors.ownerNameRequired'))
    ),
    phone: createPhoneSchema(t),
    channel: z.enum(CHANNELS),
    lang: z.enum(LANGUAGES),
    pets: z.array(createPetSchema(t)),
  });
}
