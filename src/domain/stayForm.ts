import { z } from 'zod/v3';

import { ALL_WEEKDAYS, countScheduledVisits, countStayDays } from './staySchedule';
import { getScheduledEndAt, getStayEndInstant } from './stayStatus';
import { addLocalDays, getLaterDate, toLocalDate } from './time';
import type { EpochMs, Language, LocalDate, Pet, Stay } from './types';

import { MAX_STAY_DAYS, MAX_VISITS_PER_DAY, MAX_VISITS_PER_STAY } from '@/config/limits';
import { formatDate } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';

export interface StayFormContext {
  /** The client's current pets, and the archived pets that `editedStay` includes. */
  pets: Pet[];
  editedStay: Stay | null;
  repeatedStay: Stay | null;
  isExtension: boolean;
  firstVisitDate: LocalDate | null;
  lastVisitDate: LocalDate | null;
}

const stayFieldsSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  petIds: z.array(z.string()),
  visitsPerDay: z.number().int().min(1).max(MAX_VISITS_PER_DAY),
  visitWeekdays: z.array(z.number().int()),
});

export type StayFormValues = z.infer<typeof stayFieldsSchema>;

interface FieldIssue {
  field: keyof StayFormValues;
  message: string;
}

export function getStayFormDefaults(
  { pets, editedStay, repeatedStay, isExtension }: StayFormContext,
  today: LocalDate
): StayFormValues {
  const allPetIds = pets.map((pet) => pet.id);
  if (editedStay) {
    const endDate = isExtension ? getLaterDate(editedStay.endDate, today) : editedStay.endDate;
    return { ...stayFieldsSchema.parse(editedStay), endDate };
  }
  if (!repeatedStay)
    return {
      startDate: today,
      endDate: today,
      petIds: allPetIds,
      visitsPerDay: 1,
      visitWeekdays: ALL_WEEKDAYS,
    };

  const startDate = getLaterDate(
    today,
    addLocalDays(toLocalDate(getStayEndInstant(repeatedStay)), 1)
  );
  const petIds = allPetIds.filter((petId) => repeatedStay.petIds.includes(petId));
  return {
    startDate,
    endDate: addLocalDays(startDate, countStayDays(repeatedStay) - 1),
    petIds: petIds.length > 0 ? petIds : allPetIds,
    visitsPerDay: repeatedStay.visitsPerDay,
    visitWeekdays: repeatedStay.visitWeekdays,
  };
}

/** Returns only the first issue, because each rule assumes that the earlier ones hold. */
function findScheduleIssue(
  values: StayFormValues,
  { firstVisitDate, lastVisitDate, editedStay, isExtension }: StayFormContext,
  currentTime: EpochMs,
  language: Language
): FieldIssue | null {
  const t = getTranslator(language);
  const { startDate, endDate } = values;

  // A visit that precedes the saved start date must not block the edit of another field.
  if (
    editedStay &&
    firstVisitDate &&
    startDate > getLaterDate(firstVisitDate, editedStay.startDate)
  ) {
    const date = formatDate(firstVisitDate, 'monthDay', language);
    return { field: 'startDate', message: t('stays.errors.visitBeforeStart', { date }) };
  }
  if (endDate < startDate) return { field: 'endDate', message: t('stays.errors.endBeforeStart') };
  if (lastVisitDate && endDate < lastVisitDate) {
    const date = formatDate(lastVisitDate, 'monthDay', language);
    return { field: 'endDate', message: t('stays.errors.visitAfterEnd', { date }) };
  }
  if (isExtension && getScheduledEndAt(endDate) <= currentTime) {
    return { field: 'endDate', message: t('stays.errors.endInPast') };
  }
  if (countStayDays(values) > MAX_STAY_DAYS) {
    return { field: 'endDate', message: t('stays.errors.tooManyDays', { max: MAX_STAY_DAYS }) };
  }

  const visitCount = countScheduledVisits(values);
  if (visitCount === 0) return { field: 'visitWeekdays', message: t('stays.errors.noVisitDays') };
  if (visitCount > MAX_VISITS_PER_STAY) {
    return {
      field: 'endDate',
      message: t('stays.errors.tooManyVisits', { max: MAX_VISITS_PER_STAY }),
    };
  }
  return null;
}

export function createStayFormSchema(
  context: StayFormContext,
  currentTime: EpochMs,
  language: Language
): z.ZodEffects<typeof stayFieldsSchema> {
  const t = getTranslator(language);
  return stayFieldsSchema.superRefine((values, refinement) => {
    if (values.petIds.length === 0) {
      refinement.addIssue({ code: 'custom', path: ['petIds'], message: t('stays.errors.noPets') });
    }
    const issue = findScheduleIssue(values, context, currentTime, language);
    if (issue) refinement.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
  });
}
