import type { Page } from '@playwright/test';

/** One state of one screen, for the screenshots and the accessibility check. */
export interface ScreenState {
  /** In kebab case, beginning with the screen: `today-all-done`. */
  name: string;
  /** The preview's URL parameters, apart from the theme and text size. */
  parameters: Record<string, string>;
  /** Takes the opened app to the state, and resolves when the state is on screen. */
  prepare: (page: Page) => Promise<void>;
}
