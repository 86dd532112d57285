import { View } from 'react-native';

import { ProgressBar } from '../../../ui/ProgressBar';

/** Hidden from screen readers, since its row states the figure. */
export function ShareBar({ share }: { share: number }) {
  return (
    <View aria-hidden>
      <ProgressBar label="Share" fraction={share} />
    </View>
  );
}
