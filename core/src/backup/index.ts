export type { Batch, BackupRecord, Kind } from './backupSchema.ts';
export {
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_BYTES,
  MAX_LINE_BYTES,
  NOT_A_BACKUP,
} from './backupLines.ts';
