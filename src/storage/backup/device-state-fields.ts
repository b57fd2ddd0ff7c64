import * as v from 'valibot';

import { backupStatusSchema } from '../../domain/backup/backup-status';
import { timestampSchema } from '../../domain/wardrobe/field-schemas';

/** Describes the rows in `records`. */
export const BACKUP_STATUS_FIELD = { key: 'backupStatus', schema: backupStatusSchema };

/** Describes the rows in `previous_records`. */
export const PREVIOUS_WARDROBE_FIELD = {
  key: 'previousWardrobe',
  schema: v.object({ replacedAt: timestampSchema, backupStatus: v.nullable(backupStatusSchema) }),
};
