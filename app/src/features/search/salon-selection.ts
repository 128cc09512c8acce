import { MAX_SALONS_PER_APPLY } from '@stylist/domain/applications/schema';

interface Identified {
  id: string;
}

export function isSalonSelected(selection: Identified[], salon: Identified): boolean {
  return selection.some(({ id }) => id === salon.id);
}

export function isSelectionFull(selection: Identified[]): boolean {
  return selection.length >= MAX_SALONS_PER_APPLY;
}

/** Removes `salon` if it is selected, and otherwise adds it unless `selection` is full. */
export function toggleSalon<Salon extends Identified>(selection: Salon[], salon: Salon): Salon[] {
  if (isSalonSelected(selection, salon)) return selection.filter(({ id }) => id !== salon.id);
  return isSelectionFull(selection) ? selection : [...selection, salon];
}
