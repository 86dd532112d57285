import { useState } from 'react';

import type { PickedFile } from '../../../device/files';
import { useAction } from '../../../hooks/useAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useCancellableWork } from '../../../hooks/useCancellableWork';
import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { commitImport, type ImportResult, type RowOverrides } from '../commitImport';
import { PasswordError } from '../formats/loadPdf';
import {
  openStatementFile,
  prepareImport,
  type ImportChoices,
  type ImportDraft,
} from '../prepareImport';

type ImportStep =
  | { name: 'start'; error?: string }
  | { name: 'password'; file: PickedFile; rejectedPassword?: string }
  | { name: 'account' | 'columns' | 'preview'; draft: ImportDraft }
  | { name: 'result'; draft: ImportDraft; result: ImportResult };

/** The steps of an import. They share one route, since a file's content cannot be a route param. */
export function useImportFlow(preferredAccountId?: string) {
  const context = useAppContext();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [commitProgress, setCommitProgress] = useState(0);
  const reading = useCancellableWork<ImportStep>({
    onSuccess: setStep,
    onError: (error) => setStep({ name: 'start', error }),
  });

  function readNextStep(getStep: (options: WorkOptions) => Promise<ImportStep>): void {
    // The first yield lets the progress render before a parser blocks the thread.
    reading.startWork((options) => yieldToEventLoop(options, 0).then(() => getStep(options)));
  }

  function getDraftStep(draft: ImportDraft): ImportStep {
    if (draft.statement.rows.length === 0) return { name: 'columns', draft };
    return { name: draft.plan ? 'preview' : 'account', draft };
  }

  const openFile = (file: PickedFile, password?: string) =>
    readNextStep(async (options) => {
      try {
        const input = { file, password, preferredAccountId };
        return getDraftStep(await openStatementFile(context, input, options));
      } catch (error) {
        if (!(error instanceof PasswordError)) throw error;
        return { name: 'password', file, rejectedPassword: password };
      }
    });

  const reviseDraft = ({ source, choices }: ImportDraft, changes: ImportChoices) =>
    readNextStep(async (options) =>
      getDraftStep(await prepareImport(context, source, { ...choices, ...changes }, options)),
    );

  const pickFile = useAction(({ device }) => device.files.pickFile(), {
    onSuccess(file) {
      if (file) openFile(file);
    },
  });

  const commit = useAction(async (appContext, draft: ImportDraft, overrides: RowOverrides) => {
    setCommitProgress(0);
    const result = await commitImport(appContext, draft, overrides, {
      onProgress: setCommitProgress,
    });
    setStep({ name: 'result', draft, result });
  });

  return {
    step,
    setStep,
    readingProgress: reading.isRunning ? (reading.progress ?? 0) : null,
    commitProgress,
    cancelReading: reading.cancelWork,
    pickFile,
    openFile,
    reviseDraft,
    commit,
  };
}
