import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'startup-load-failure', fixture: 'empty', fault: 'load-failure' },
  { name: 'startup-newer-schema', fixture: 'empty', fault: 'newer-schema' },
  { name: 'startup-invalid-record', fault: 'invalid-record' },
  { name: 'startup-unknown-route', path: '/no-such-screen', fixture: 'empty' },
];
