import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMonth, formatShortMonth } from '../model/dateFormats';
import { addMonths, type IsoMonth } from '../model/dates';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Block, Inline } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface MonthGridProps {
  month: IsoMonth | null;
  maxMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

interface MonthSheetProps extends MonthGridProps {
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

function getYear(month: IsoMonth): number {
  return Number(month.slice(0, 4));
}

function MonthGrid({ month: selectedMonth, maxMonth, onChange }: MonthGridProps) {
  const [year, setYear] = useState(getYear(selectedMonth ?? maxMonth));
  const months = range(12).map((index) => addMonths(`${year}-01`, index));
  return (
    <Block gap="sm">
      <Inline justify="space-between">
        <IconButton icon="chevron-left" label="Previous year" onPress={() => setYear(year - 1)} />
        <Text variant="heading">{year}</Text>
        <IconButton
          icon="chevron-right"
          label="Next year"
          isDisabled={year >= getYear(maxMonth)}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      <View style={styles.grid}>
        {months.map((month) => (
          <View key={month} style={styles.cell}>
            <Button
              variant={month === selectedMonth ? 'primary' : 'secondary'}
              label={formatShortMonth(month)}
              accessibilityLabel={formatMonth(month)}
              isDisabled={month > maxMonth}
              onPress={() => onChange(month)}
            />
          </View>
        ))}
      </View>
    </Block>
  );
}

export function MonthSheet({ isOpen, onClose, footer, onChange, ...gridProps }: MonthSheetProps) {
  function selectMonth(month: IsoMonth) {
    onClose();
    onChange(month);
  }

  return (
    <Sheet title="Choose a month" isOpen={isOpen} onClose={onClose} footer={footer}>
      <MonthGrid {...gridProps} onChange={selectMonth} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
