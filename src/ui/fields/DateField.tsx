import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import { formatDateInput, parseTypedDate } from '../../model/typedDates';
import { IconButton } from '../IconButton';
import { ContentVisibilityContext } from '../PrivacyCover';
import { TextField } from './TextField';
import { useField, type FieldProps } from './useField';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

/** Holds the typed text, which the calendar also fills. Pair it with `dateInput`. */
export function DateField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, onChange } = useField(props, '');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const contentVisibility = use(ContentVisibilityContext);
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
        trailing={
          <IconButton
            icon="calendar-outline"
            label="Open calendar"
            tone="accent"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen ? (
        <DatePickerModal
          visible={contentVisibility !== 'hidden'}
          mode="single"
          locale={LOCALE}
          label={props.label}
          saveLabel="Done"
          inputEnabled={false}
          date={typedDate ? parseISO(typedDate) : undefined}
          onChange={selectDate}
          onConfirm={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      ) : null}
    </>
  );
}
