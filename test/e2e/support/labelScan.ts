import type { Page } from '@playwright/test';
import { getControl, openProfile } from './medicationEditor';

/** Opens the Add Medication chooser from any tab. */
export async function openChooser(page: Page, personName: string): Promise<void> {
  await openProfile(page, personName);
  await getControl(page, 'Add medication').click();
  await getControl(page, /^Scan label/).waitFor();
}

/** Photographs one of the preview's sample labels, starting at the intro of Label Scan. */
export async function scanSample(page: Page, sampleName: string): Promise<void> {
  await getControl(page, 'Take a photo').click();
  await getControl(page, sampleName).click();
}

export async function addLabelPhoto(page: Page, sampleName: string): Promise<void> {
  await getControl(page, 'Add another photo').click();
  await getControl(page, sampleName).click();
}
