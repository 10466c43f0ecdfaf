import { expect, type Locator, type Page } from '@playwright/test';
import { choosePickerValue as confirmPickerValue } from '../../../scripts/screenshots/pageActions';

interface SlotEntry {
  /** `HH:mm`. */
  time: string;
  quantity?: string;
  /** Weekday names. */
  days?: string[];
}

/** A medication in the words of the editor's controls. */
export interface MedicationEntry {
  name: string;
  strength?: string;
  form?: string;
  /** Defaults to "Daily". */
  kind?: string;
  slots?: SlotEntry[];
  steps?: { quantity: string; dayCount: string }[];
  /** Options by the label of their select field, chosen after the times. */
  choices?: Record<string, string>;
  supplyCount?: string;
  /** Text by the label of its field, typed last. */
  texts?: Record<string, string>;
}

const COMMON_KINDS = ['Daily', 'Some days', 'As needed'];

/** Returns the visible control of the topmost screen or overlay. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await getControl(page, label, 'textbox').fill(text);
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getControl(page, new RegExp(`^${label},`)).click();
  await getControl(page, new RegExp(`^${option}`), 'radio').click();
}

/** Sets the time (`HH:mm`) or date (`YYYY-MM-DD`) of the field with this label. */
export async function choosePickerValue(page: Page, label: string, value: string): Promise<void> {
  await getControl(page, new RegExp(`^${label},`)).click();
  await confirmPickerValue(page, value);
}

export async function chooseScheduleKind(page: Page, kind: string): Promise<void> {
  if (COMMON_KINDS.includes(kind)) return getControl(page, kind, 'radio').click();
  await getControl(page, 'Other', 'radio').click();
  await getControl(page, new RegExp(`^${kind}`)).click();
}

async function enterSlots(page: Page, slots: SlotEntry[]): Promise<void> {
  for (const [index, { time, quantity, days }] of slots.entries()) {
    const slotName = `time ${index + 1}`;
    if (index > 0 && time === slots[index - 1]?.time) {
      await getControl(page, 'Add the other days').click();
    } else {
      if (index > 0) await getControl(page, 'Add a time').click();
      await choosePickerValue(page, `Time ${index + 1}`, time);
    }
    if (quantity !== undefined) await fillField(page, `Quantity, ${slotName}`, quantity);
    for (const day of days ?? []) await getControl(page, `${day}, ${slotName}`, 'checkbox').click();
  }
}

async function enterSteps(page: Page, steps: NonNullable<MedicationEntry['steps']>): Promise<void> {
  for (const [index, { quantity, dayCount }] of steps.entries()) {
    if (index > 0) await getControl(page, 'Add a step').click();
    await fillField(page, `Quantity, step ${index + 1}`, quantity);
    await fillField(page, `Days, step ${index + 1}`, dayCount);
  }
}

/** Fills the open editor of a new medication, without saving. */
export async function fillMedication(page: Page, entry: MedicationEntry): Promise<void> {
  await fillField(page, 'Name', entry.name);
  await fillField(page, 'Strength', entry.strength ?? '');
  if (entry.form !== undefined) await chooseOption(page, 'Form', entry.form);
  if (entry.kind !== undefined) await chooseScheduleKind(page, entry.kind);
  await enterSteps(page, entry.steps ?? []);
  await enterSlots(page, entry.slots ?? []);
  for (const [label, option] of Object.entries(entry.choices ?? {})) await chooseOption(page, label, option);
  if (entry.supplyCount !== undefined) {
    await getControl(page, 'Track supply', 'switch').click();
    await fillField(page, 'Supply on hand', entry.supplyCount);
  }
  for (const [label, text] of Object.entries(entry.texts ?? {})) await fillField(page, label, text);
}

/** Opens a person's profile from any tab. */
export async function openProfile(page: Page, personName: string): Promise<void> {
  await getControl(page, 'People', 'tab').click();
  await getControl(page, new RegExp(`\\b${personName}\\b`)).click();
}

/** Opens an empty editor from a person's profile. */
export async function openNewMedication(page: Page): Promise<void> {
  await getControl(page, 'Add medication').click();
  await getControl(page, /^Enter manually/).click();
  await expect(getControl(page, 'Name', 'textbox')).toBeVisible();
}

/** Opens the editor of a current medication from its person's profile. */
export async function openStoredMedication(page: Page, medicationName: string): Promise<void> {
  await getControl(page, new RegExp(`^${medicationName}`)).click();
  await expect(getControl(page, new RegExp(`^${medicationName}`), 'heading')).toBeVisible();
  await getControl(page, /^Edit/).click();
  await expect(getControl(page, 'Name', 'textbox')).toHaveValue(medicationName);
}

/** Adds a medication from a person's profile and returns there. Notification permission must be decided already. */
export async function addMedication(page: Page, entry: MedicationEntry): Promise<void> {
  await openNewMedication(page);
  await fillMedication(page, entry);
  await getControl(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'New medication' })).toBeHidden();
}

/** Adds a sample photo from the library to the open editor. */
export async function addPhoto(page: Page, kind: 'bottle' | 'pill'): Promise<void> {
  await getControl(page, `Add ${kind} photo`).click();
  await getControl(page, 'Choose from library').click();
  await getControl(page, 'Clear label').click();
  await getControl(page, new RegExp(`^Remove ${kind} photo`)).waitFor();
}
