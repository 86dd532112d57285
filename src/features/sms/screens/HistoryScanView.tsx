import { useState } from 'react';

import { useAppContext } from '../../../hooks/useAppContext';
import { useCancellableWork } from '../../../hooks/useCancellableWork';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { formatMonth } from '../../../model/dateFormats';
import { getMonth, toLedgerDate } from '../../../model/dates';
import { formatQuantity } from '../../../model/text';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Block, Stack } from '../../../ui/layout';
import { ProgressView } from '../../../ui/ProgressView';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SegmentedChoice } from '../../../ui/SegmentedChoice';
import { Text } from '../../../ui/Text';
import { getHistoryScanState, scanHistory, type ScanProgress } from '../inbox/scanHistory';

const PERIOD_OPTIONS = [
  { value: '3', label: '3 months' },
  { value: '12', label: '1 year' },
  { value: '24', label: '2 years' },
];

function describeProgress({ scannedUntil, createdCount }: ScanProgress): string {
  const month = formatMonth(getMonth(toLedgerDate(scannedUntil)));
  return `${month} · ${formatQuantity(createdCount, 'transaction')} found`;
}

/** Offers the scan of past messages and runs it. `onClose` follows its end, a pause or a refusal. */
export function HistoryScanView({ onClose }: { onClose: () => void }) {
  const context = useAppContext();
  const { showSnackbar } = useFeedback();
  const isResuming = useDatabaseQuery(getHistoryScanState).data === 'unfinished';
  const [period, setPeriod] = useState('24');
  const { startWork, isRunning, progress } = useCancellableWork<number, ScanProgress>({
    onSuccess(createdCount) {
      showSnackbar(
        createdCount === 0
          ? 'No new transactions were found'
          : `${formatQuantity(createdCount, 'transaction')} added`,
      );
      onClose();
    },
  });

  function startScan(): void {
    startWork((controls) => scanHistory(context, { monthCount: Number(period), ...controls }));
  }

  if (isRunning) {
    return (
      <Screen title="Past messages">
        <ProgressView
          title="Reading bank alerts"
          detail={progress ? describeProgress(progress) : undefined}
          fraction={progress?.fraction}
          cancelLabel="Finish later"
          onCancel={onClose}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Past messages"
      footer={
        <Stack>
          <Button
            label={isResuming ? 'Continue reading' : 'Read past messages'}
            onPress={startScan}
          />
          <Button label="Not now" variant="text" onPress={onClose} />
        </Stack>
      }
    >
      <Block>
        <Text tone="muted">
          Start with your real history, from the bank alerts that are already in your inbox.
        </Text>
      </Block>
      <Row
        icon="credit-card-outline"
        iconTone="accent"
        title="Cards and accounts"
        subtitle="With their billing cycles and what is due"
      />
      <Row
        icon="chart-donut"
        iconTone="accent"
        title="Spend, month by month"
        subtitle="Already sorted into categories"
      />
      <Row
        icon="lightning-bolt-outline"
        iconTone="accent"
        title="Utility payments"
        subtitle="Ready to turn into bills with one tap"
      />
      {isResuming ? null : (
        <Section title="How far back">
          <Block>
            <SegmentedChoice
              label="How far back"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </Block>
        </Section>
      )}
    </Screen>
  );
}
