import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { RADIUS, TOUCH_TARGET, type Tone } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
