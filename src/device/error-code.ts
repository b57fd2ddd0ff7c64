/** Returns the `code` with which an Expo module rejected. */
export function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown }).code;
}
