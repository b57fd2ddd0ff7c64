import { statSync } from 'node:fs';
import path from 'node:path';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function resolveArgumentPath(argument: string): string {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Returns the absolute path of a FILE argument. Exits with code 1 when it is not a file. */
export function resolveFilePath(filePath: string): string {
  const absolutePath = resolveArgumentPath(filePath);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    exitWithError(`FILE must be an existing file, received ${absolutePath}`);
  }
  return absolutePath;
}
