import type { DailyHours, WeekdayHours } from '@stylist/domain/salons/opening-hours';
import {
  DEFAULT_CANCEL_CUTOFF_HOURS,
  type Salon,
  type SalonInput,
} from '@stylist/domain/salons/schema';
import type { Language } from '@stylist/domain/text/language';
import type { SchemaForm } from '../../core/forms/use-schema-form';
import { DISPLAYED_WEEKDAYS, replaceDailyHours } from '../salons/weekly-hours';
import { SAMPLE_TERMS } from './sample-terms';

export const DEFAULT_DAILY_HOURS: DailyHours = { open: '09:00', close: '21:00' };

export interface SalonValues {
  name: string;
  prefecture: string;
  city: string;
  addressText: string;
  /** The first photo is the cover. */
  photos: string[];
  hours: WeekdayHours[];
  pricePerSlotYen: string;
  cancelCutoffHours: string;
  phone: string;
  entryInstructions: string;
  rules: string;
  contractTerms: string;
}

export type SalonForm = SchemaForm<SalonValues, SalonInput>;

export function getNewSalonValues(language: Language): SalonValues {
  return {
    name: '',
    prefecture: '',
    city: '',
    addressText: '',
    photos: [],
    hours: replaceDailyHours([], DISPLAYED_WEEKDAYS, DEFAULT_DAILY_HOURS),
    pricePerSlotYen: '',
    cancelCutoffHours: String(DEFAULT_CANCEL_CUTOFF_HOURS),
    phone: '',
    entryInstructions: '',
    rules: '',
    contractTerms: SAMPLE_TERMS[language],
  };
}

export function toSalonValues(salon: Salon): SalonValues {
  return {
    name: salon.name,
    prefecture: salon.prefecture,
    city: salon.city,
    addressText: salon.addressText,
    photos: salon.photos,
    hours: salon.hours,
    pricePerSlotYen: String(salon.pricePerSlotYen),
    cancelCutoffHours: String(salon.cancelCutoffHours),
    phone: salon.phone ?? '',
    entryInstructions: salon.entryInstructions ?? '',
    rules: salon.rules,
    contractTerms: salon.contractTerms ?? '',
  };
}
