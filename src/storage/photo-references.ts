const QUOTED_PHOTO_FILE_NAME = /"[\w-]+\.(?:jpg|png)"/g;

/** Matches the field, not user text: inside a JSON string, each quote follows a backslash. */
const PHOTO_FIELD = /("(?:photo|cutout)FileName"\s*:\s*")([\w.-]+)/g;

/** Finds photo file names in `json` without parsing it, so `json` may be an invalid record. */
export function findPhotoFileNames(json: string): string[] {
  return (json.match(QUOTED_PHOTO_FILE_NAME) ?? []).map((quotedName) => quotedName.slice(1, -1));
}

/** Edits `json` as text, so `json` may be an invalid record. */
export function renamePhotoReferences(
  json: string,
  newFileNames: ReadonlyMap<string, string>,
): string {
  return json.replace(
    PHOTO_FIELD,
    (_match, prefix: string, fileName: string) => prefix + (newFileNames.get(fileName) ?? fileName),
  );
}
