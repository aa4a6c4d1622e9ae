export type BackupErrorCode = 'notBackup' | 'damaged' | 'tooLarge' | 'newerVersion';

/** A refusal of a backup file's content, as opposed to a failure of the device. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
