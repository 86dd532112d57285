import { Stack } from '../../../../ui/layout';
import { ProgressBar } from '../../../../ui/ProgressBar';
import { Text } from '../../../../ui/Text';
import type { CapBalance } from '../../rules/applyCaps';
import { formatRewardQuantity } from '../../rules/rewardText';

export function CapProgress({ cap, remaining }: CapBalance) {
  return (
    <Stack gap="xs">
      <ProgressBar
        label="Cap used"
        fraction={1 - remaining / cap.limit}
        tone={remaining > 0 ? 'accent' : 'dueSoon'}
      />
      <Text variant="caption" tone={remaining > 0 ? 'muted' : 'dueSoon'}>
        {remaining > 0 ? `${formatRewardQuantity(cap.unit, remaining)} left` : 'Cap used up'}
      </Text>
    </Stack>
  );
}
