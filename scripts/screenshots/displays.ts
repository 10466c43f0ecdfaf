import type { Page } from '@playwright/test';
import { formatUrlParameters, parseUrlParameters } from '../../dev/urlParameters';
import { openPreview } from '../preview/previewPage';
import type { ScreenState } from './screenState';

export interface Display {
  name: string;
  viewport: { width: number; height: number };
  fontScale: number;
}

export const DISPLAYS: Display[] = [
  { name: 'regular', viewport: { width: 390, height: 844 }, fontScale: 1 },
  { name: 'large-text', viewport: { width: 320, height: 568 }, fontScale: 2 },
];

export const THEMES = ['light', 'dark'] as const;

export async function openState(page: Page, state: ScreenState, { viewport, fontScale }: Display): Promise<void> {
  await page.setViewportSize(viewport);
  const parameters = parseUrlParameters(formatUrlParameters({ banners: false, ...state.parameters }));
  await openPreview(page, { ...parameters, fontScale, theme: 'light' });
  await state.prepare(page);
}

/** Resolves when the theme has been painted and every finite animation has ended. */
export async function applyTheme(page: Page, theme: (typeof THEMES)[number]): Promise<void> {
  await page.evaluate((value) => window.preview?.updateSettings({ theme: value }), theme);
  await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity),
  );
}
