import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackupError, type BackupErrorCode } from '../domain/backup/BackupError';
import type { BackupSource } from '../services/backup/BackupFiles';
import { type BackupContext, exportBackup } from './backupExport';
import { type ImportSummary, prepareImport, type PreparedImport } from './backupImport';

export type BackupFailure =
  BackupErrorCode | 'exportFailed' | 'exportTooLarge' | 'readFailed' | 'importFailed';
export type BackupOperation = 'exporting' | 'checking' | 'importing';

export type BackupStatus =
  /** `missingPhotoCount` is the number of photo files that the last export did not find. */
  | { step: 'idle'; missingPhotoCount?: number }
  | { step: 'picking' }
  | { step: 'working'; operation: BackupOperation; fraction: number }
  | { step: 'preview'; summary: ImportSummary }
  | { step: 'imported'; summary: ImportSummary }
  | { step: 'failed'; failure: BackupFailure };

export interface BackupState {
  status: BackupStatus;
  startExport(): Promise<void>;
  /** Has the user pick a file, validates it and shows the preview. It changes no record or photo. */
  startImport(): Promise<void>;
  confirmImport(): Promise<void>;
  /** Discards a preview or a result. An operation in progress continues. */
  reset(): void;
}

export function createBackupStore(context: BackupContext): StoreApi<BackupState> {
  let source: BackupSource | undefined;
  let preparedImport: PreparedImport | undefined;

  return createStore<BackupState>((set, get) => {
    function isBusy(): boolean {
      return ['picking', 'working'].includes(get().status.step);
    }

    /** Returns the operation's progress callback. */
    function beginOperation(operation: BackupOperation): (fraction: number) => void {
      const setProgress = (fraction: number): void =>
        set({ status: { step: 'working', operation, fraction } });
      setProgress(0);
      return setProgress;
    }

    function finishOperation(status: BackupStatus): void {
      set({ status });
      source?.close();
      source = undefined;
      preparedImport = undefined;
    }

    return {
      status: { step: 'idle' },

      async startExport() {
        if (isBusy()) return;
        try {
          const missingPhotoCount = await exportBackup(context, beginOperation('exporting'));
          finishOperation({ step: 'idle', missingPhotoCount });
        } catch (error) {
          finishOperation({
            step: 'failed',
            failure: error instanceof BackupError ? 'exportTooLarge' : 'exportFailed',
          });
        }
      },

      async startImport() {
        if (isBusy()) return;
        finishOperation({ step: 'picking' });
        try {
          source = await context.services.backupFiles.pick();
          if (!source) return finishOperation({ step: 'idle' });
          preparedImport = await prepareImport(context, source, beginOperation('checking'));
          set({ status: { step: 'preview', summary: preparedImport.summary } });
        } catch (error) {
          finishOperation({
            step: 'failed',
            failure: error instanceof BackupError ? error.code : 'readFailed',
          });
        }
      },

      async confirmImport() {
        if (isBusy() || !preparedImport) return;
        try {
          const summary = await preparedImport.apply(beginOperation('importing'));
          await context.persistence.getState().flush();
          finishOperation({ step: 'imported', summary });
        } catch {
          finishOperation({ step: 'failed', failure: 'importFailed' });
        }
      },

      reset() {
        if (!isBusy()) finishOperation({ step: 'idle' });
      },
    };
  });
}
