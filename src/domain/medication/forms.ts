import type { DoseUnit } from './quantity';

export const MEDICATION_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'injection',
  'topical',
  'inhaler',
  'drops',
  'patch',
  'other',
] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

export const MEDICATION_ROUTES = ['oral', 'topical', 'inhaled', 'injected', 'eye', 'ear', 'nasal', 'other'] as const;
export type MedicationRoute = (typeof MEDICATION_ROUTES)[number];

export const ICON_SHAPES = [
  'roundTablet',
  'ovalTablet',
  'capsule',
  'liquid',
  'injection',
  'topical',
  'inhaler',
  'drops',
  'patch',
  'other',
] as const;
export type IconShape = (typeof ICON_SHAPES)[number];

export const ICON_COLORS = ['white', 'yellow', 'orange', 'coral', 'red', 'pink', 'purple', 'blue', 'green'] as const;
export type IconColor = (typeof ICON_COLORS)[number];

export interface MedicationAppearance {
  shape: IconShape;
  color: IconColor;
}

export const FORM_LABELS: Record<MedicationForm, string> = {
  tablet: 'Tablet',
  capsule: 'Capsule',
  liquid: 'Liquid',
  injection: 'Injection',
  topical: 'Cream or gel',
  inhaler: 'Inhaler',
  drops: 'Drops',
  patch: 'Patch',
  other: 'Other',
};

export const ROUTE_LABELS: Record<MedicationRoute, string> = {
  oral: 'By mouth',
  topical: 'On the skin',
  inhaled: 'Inhaled',
  injected: 'Injected',
  eye: 'In the eye',
  ear: 'In the ear',
  nasal: 'In the nose',
  other: 'Other',
};

interface FormDefaults {
  route: MedicationRoute;
  unit: DoseUnit;
  appearance: MedicationAppearance;
}

export const FORM_DEFAULTS: Record<MedicationForm, FormDefaults> = {
  tablet: { route: 'oral', unit: 'tablet', appearance: { shape: 'roundTablet', color: 'coral' } },
  capsule: { route: 'oral', unit: 'capsule', appearance: { shape: 'capsule', color: 'yellow' } },
  liquid: { route: 'oral', unit: 'mL', appearance: { shape: 'liquid', color: 'pink' } },
  injection: { route: 'injected', unit: 'injection', appearance: { shape: 'injection', color: 'purple' } },
  topical: { route: 'topical', unit: 'application', appearance: { shape: 'topical', color: 'green' } },
  inhaler: { route: 'inhaled', unit: 'puff', appearance: { shape: 'inhaler', color: 'blue' } },
  drops: { route: 'eye', unit: 'drop', appearance: { shape: 'drops', color: 'blue' } },
  patch: { route: 'topical', unit: 'patch', appearance: { shape: 'patch', color: 'orange' } },
  other: { route: 'other', unit: 'dose', appearance: { shape: 'other', color: 'green' } },
};
