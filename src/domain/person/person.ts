import type { Instant } from '../time/instant';

/** Each color has a contrast of at least 4.5:1 against white. */
export const PERSON_COLORS = [
  { value: '#7C5CC4', name: 'Violet' },
  { value: '#B84F15', name: 'Rust' },
  { value: '#2B6CB8', name: 'Blue' },
  { value: '#2E7D4F', name: 'Green' },
  { value: '#BE3A73', name: 'Rose' },
  { value: '#0E7787', name: 'Teal' },
  { value: '#8A6A12', name: 'Ochre' },
  { value: '#5B6770', name: 'Slate' },
] as const;

export interface Person {
  id: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  birthYear: number | null;
  allergies: string;
  areRemindersOn: boolean;
  createdAt: Instant;
}
