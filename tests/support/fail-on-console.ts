import { format } from 'node:util';

/** Caused by the dependency arrays that react-native-reorderable-list passes to Reanimated. */
const IGNORED_MESSAGE_PREFIX = '[Reanimated] Dependencies should only be used on the web';

const consoleErrors = [];

// Recorded rather than thrown, because the caller of `console.warn` can be inside a try block.
for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => {
    const message = format(...values);
    if (message.startsWith(IGNORED_MESSAGE_PREFIX)) return;
    consoleErrors.push(new Error(`Unexpected console.${methodName}: ${message}`));
  };
}

function throwFirstConsoleError() {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
}

afterEach(throwFirstConsoleError);
afterAll(throwFirstConsoleError);
