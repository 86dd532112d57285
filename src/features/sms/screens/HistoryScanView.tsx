import { useEffect, useRef, useState } from 'react';

import { useAction } from '../../../hooks/useAction';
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
  const { showSnackbar } = useFeedback();
  const isResuming = useDatabaseQuery(getHistoryScanState).data === 'unfinished';
  const [period, setPeriod] = useState('24');
  const [progress, setProgress] = useState<ScanProgress>();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const scan = useAction(scanHistory, {
    onSuccess(createdCount) {
      showSnackbar(`${formatQuantity(createdCount, 'transaction')} added`);
      onClose();
    },
    onError(message) {
      if (!abortControllerRef.current?.signal.aborted) showSnackbar(message);
    },
  });

  function startScan(): void {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    scan.run({ monthCount: Number(period), signal, onProgress: setProgress });
  }

  if (scan.isPending) {
    return (
      <Screen title="Past messages">
        <ProgressView
          title="Reading bank alerts"
          detail={progress ? describeProgress(progress) : undefined}
          fraction={progress?.fraction ?? 0}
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
          The bank alerts already in your inbox can fill the app, so that you start with your real
          history.
        </Text>
        {isResuming ? null : (
          <SegmentedChoice
            label="How far back"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        )}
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
        subtitle="Sorted into categories, with nothing to review"
      />
      <Row
        icon="lightning-bolt-outline"
        iconTone="accent"
        title="Utility payments"
        subtitle="Ready to turn into bills with one tap"
      />
    </Screen>
  );
}
