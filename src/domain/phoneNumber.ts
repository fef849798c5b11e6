import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

import { normalizeLine } from './text';
import type { Language } from './types';

export interface PhoneInput {
  text: string;
  /** Applies when `text` has no country calling code. */
  country: CountryCode;
}

const FALLBACK_COUNTRIES: Record<Language, CountryCode> = { en: 'US', fr: 'FR', es: 'ES' };
/** Understood everywhere, although North America, Australia and others dial another prefix. */
const INTERNATIONAL_PREFIX = /^\(?00/;
/** Mexico retired the 1 before mobile numbers, but WhatsApp still displays it. */
const RETIRED_MEXICAN_PREFIX = /^\+52 ?1/;

export function getDefaultCountry(regionCode: string | null, language: Language): CountryCode {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRIES[language];
}

function parseValidNumber(text: string, country: CountryCode): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isValid() ? phoneNumber : null;
}

/** Returns the number in E.164, or null when it is not valid. */
export function parsePhoneInput({ text, country }: PhoneInput): string | null {
  const line = normalizeLine(text);
  const rewrittenLine = line
    .replace(INTERNATIONAL_PREFIX, '+')
    .replace(RETIRED_MEXICAN_PREFIX, '+52');
  const phoneNumber = parseValidNumber(line, country) ?? parseValidNumber(rewrittenLine, country);
  return phoneNumber?.number ?? null;
}

/** Splits an E.164 number into its country and its national format. */
export function toPhoneInput(phone: string, fallbackCountry: CountryCode): PhoneInput {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.country) return { text: phone, country: fallbackCountry };
  return { text: phoneNumber.formatNational(), country: phoneNumber.country };
}

export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** `phone` is in E.164; wa.me takes it without the plus sign. */
export function getWhatsAppUrl(phone: string): string {
  return `https://wa.me/${phone.slice(1)}`;
}
