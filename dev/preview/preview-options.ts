import * as v from 'valibot';

const FAULTS = [
  'denied',
  'failed-write',
  'invalid-record',
  'load-failure',
  'newer-schema',
  'unsupported-device',
] as const;

const SESSION_STORAGE_KEY = 'previewParameters';

const previewOptionsSchema = v.object({
  fixture: v.optional(v.picklist(['empty', 'sample', 'typical', 'large', 'long-text'])),
  now: v.optional(
    v.pipe(
      v.string(),
      // An unescaped `+` in a UTC offset is decoded as a space.
      v.transform((text) => new Date(text.replace(' ', '+'))),
      v.date('now must be an ISO date-time'),
    ),
  ),
  fault: v.optional(v.picklist(FAULTS)),
  fontScale: v.optional(v.pipe(v.string(), v.transform(Number), v.number(), v.gtValue(0))),
  /** Replaces the data in IndexedDB with `fixture`, so that changes survive a reload. */
  persist: v.optional(v.literal('true')),
});

export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;
export type FixtureName = NonNullable<PreviewOptions['fixture']>;
export type Fault = (typeof FAULTS)[number];

function isPageReload(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'reload';
}

/**
 * Removes the preview's parameters from the URL, so the router never reads them, and parses them.
 * A reload reuses the parameters of the previous page load.
 */
export function consumePreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const parameters = new URLSearchParams(
    isPageReload() ? (sessionStorage.getItem(SESSION_STORAGE_KEY) ?? '') : '',
  );
  for (const name of Object.keys(previewOptionsSchema.entries)) {
    const value = url.searchParams.get(name);
    if (value !== null) parameters.set(name, value);
    url.searchParams.delete(name);
  }
  const options = v.parse(previewOptionsSchema, Object.fromEntries(parameters));

  if (options.persist) parameters.delete('fixture');
  sessionStorage.setItem(SESSION_STORAGE_KEY, parameters.toString());
  window.history.replaceState(window.history.state, '', url);
  return options;
}
