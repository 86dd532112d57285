import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { formatDateInput, parseTypedDate } from '../../model/typedDates';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { insertDateSeparators } from './insertDateSeparators';
import { TextField } from './TextField';
import { useField, type FieldProps } from './useField';

const LOCALE = 'en-GB';
const CALENDAR_YEARS = { startYear: 2000, endYear: 2059 };
const CALENDAR_SHEET_HEIGHT = 512;

registerTranslation(LOCALE, enGB);

/** Holds the typed text, which the calendar also fills. Pair it with `dateInput`. */
export function DateField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, onChange } = useField(props, '');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const typedDate = parseTypedDate(value);

  // The calendar works with dates in the phone's own time zone.
  function selectDate({ date }: { date: Date | undefined }) {
    setIsCalendarOpen(false);
    if (date) onChange(formatDateInput(format(date, 'yyyy-MM-dd')));
  }

  return (
    <>
      <TextField
        {...props}
        placeholder="DD/MM/YYYY"
        inputMode="decimal"
        formatText={insertDateSeparators}
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Open calendar"
            tone="accent"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      <Sheet
        isScrollable={false}
        maxHeight={CALENDAR_SHEET_HEIGHT}
        title={props.label}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar
          {...CALENDAR_YEARS}
          mode="single"
          locale={LOCALE}
          date={typedDate ? parseISO(typedDate) : undefined}
          onChange={selectDate}
        />
      </Sheet>
    </>
  );
}
