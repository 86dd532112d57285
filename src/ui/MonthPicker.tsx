import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMonth } from '../model/dateFormats';
import { addMonths, type IsoMonth } from '../model/dates';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MonthSheet } from './MonthSheet';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './Touchable';

interface MonthPickerProps {
  month: IsoMonth;
  maxMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

export function MonthPicker({ month, maxMonth, onChange }: MonthPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Month: ${formatMonth(month)}`}
        onPress={() => setIsOpen(true)}
        style={styles.month}
      >
        <Text variant="heading" style={styles.label}>
          {formatMonth(month)}
        </Text>
        <Icon name="menu-down" tone="muted" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        isDisabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <MonthSheet
        isOpen={isOpen}
        month={month}
        maxMonth={maxMonth}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  month: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginRight: 'auto',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});
