import { z } from 'zod';
import { settingsSchema } from './settings';

const flagSchema = z.stringbool();

const parametersSchema = settingsSchema
  .extend({
    clock24: flagSchema,
    banners: flagSchema,
    failure: z
      .string()
      .transform((text) => text.split(',').filter(Boolean))
      .pipe(settingsSchema.shape.failure),
    sample: z.string(),
    reset: flagSchema,
    persist: flagSchema,
    // An unescaped plus sign in a UTC offset arrives as a space.
    now: z
      .string()
      .transform((text) => text.replace(/(T\S+) /, '$1+'))
      .pipe(z.iso.datetime({ local: true, offset: true, error: 'Expected a date and time such as 2027-01-14T08:04' })),
    permission: z.enum(['undetermined', 'granted', 'denied']),
    permissionAnswer: z.enum(['granted', 'denied']),
    exactAlarms: flagSchema,
    channelBlocked: flagSchema,
  })
  .partial();

export type UrlParameters = z.infer<typeof parametersSchema>;

/** Throws an error that names each invalid parameter. Unknown parameters are ignored. */
export function parseUrlParameters(search: string): UrlParameters {
  const result = parametersSchema.safeParse(Object.fromEntries(new URLSearchParams(search)));
  if (!result.success) throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the query string, with its question mark. */
export function formatUrlParameters(parameters: UrlParameters): string {
  return `?${new URLSearchParams(Object.entries(parameters).map(([name, value]) => [name, String(value)])).toString()}`;
}

/** Parameters apply once, so that a reload keeps what happened since. With `persist=0` they are all that is kept. */
export function removeAppliedParameters(): void {
  if (parseUrlParameters(location.search).persist !== false) history.replaceState(null, '', location.pathname);
}
