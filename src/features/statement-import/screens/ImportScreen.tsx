import { usePreventRemove } from '@react-navigation/native';

import type { ScreenProps } from '../../../hooks/navigation';
import { ProgressView } from '../../../ui/ProgressView';
import { Screen } from '../../../ui/Screen';
import { AccountStep } from './AccountStep';
import { ColumnsStep } from './ColumnsStep';
import { PasswordStep } from './PasswordStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const flow = useImportFlow(route.params?.accountId);
  const { step, setStep, readingProgress, commit } = flow;
  const isReading = readingProgress !== null;

  function goBack() {
    if (commit.isPending) return;
    const isEditingDraft = step.name === 'account' || step.name === 'columns';
    if (isReading) flow.cancelReading();
    else if (isEditingDraft && step.draft.plan?.outcomes.length)
      setStep({ ...step, name: 'preview' });
    else setStep({ name: 'start' });
  }

  // The phone's back button and gesture go back one step. Other navigation leaves the screen.
  usePreventRemove(isReading || step.name !== 'start', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') goBack();
    else navigation.dispatch(action);
  });

  if (isReading || commit.isPending) {
    return (
      <Screen title="Import a statement">
        {isReading ? (
          <ProgressView
            title="Reading your statement"
            fraction={readingProgress}
            onCancel={flow.cancelReading}
          />
        ) : (
          <ProgressView title="Saving your transactions" fraction={flow.commitProgress} />
        )}
      </Screen>
    );
  }

  switch (step.name) {
    case 'start':
      return <StartStep error={step.error} onPickFile={() => flow.pickFile.run()} />;
    case 'password':
      return (
        <PasswordStep
          fileName={step.file.name}
          rejectedPassword={step.rejectedPassword}
          onSubmit={(password) => flow.openFile(step.file, password)}
        />
      );
    case 'account':
      return (
        <AccountStep
          draft={step.draft}
          onSelect={(account) => flow.reviseDraft(step.draft, { account })}
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          draft={step.draft}
          onSubmit={(columnMappings) => flow.reviseDraft(step.draft, { columnMappings })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          draft={step.draft}
          onChange={(changes) => flow.reviseDraft(step.draft, changes)}
          onEdit={(name) => setStep({ ...step, name })}
          onConfirm={(overrides) => commit.run(step.draft, overrides)}
        />
      );
    case 'result':
      return <ResultStep draft={step.draft} result={step.result} onRestart={goBack} />;
  }
}
