export const MAX_BUSINESS_NAME_LENGTH = 60;
export const MAX_OWNER_NAME_LENGTH = 80;
export const MAX_FREE_CLIENT_COUNT = 1;

export const MAX_PETS_PER_CLIENT = 12;
export const MAX_PET_NAME_LENGTH = 40;
export const MAX_PET_NOTES_LENGTH = 1000;
export const MAX_MEDICATIONS_PER_PET = 8;
export const MAX_MEDICATION_NAME_LENGTH = 24;
export const MAX_DOSE_LENGTH = 20;

export const MAX_STAY_DAYS = 366;
export const MAX_VISITS_PER_STAY = 1500;
export const MAX_VISITS_PER_DAY = 6;

export const MAX_PHOTOS_PER_VISIT = 6;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CUSTOM_TASKS_PER_VISIT = 4;
export const MAX_CUSTOM_TASK_LENGTH = 30;
export const MAX_MEDICATION_RECORDS_PER_VISIT = 8;

export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_PHOTOS_PER_PDF = 260;
