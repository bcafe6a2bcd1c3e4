import { dayOf, instantOf, timeOfDay } from '@checkride/core/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { usePorts } from '#ports/usePorts.ts';

import { Icon } from '../Icon.tsx';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { makeStyles } from '../theme/makeStyles.ts';
import { radius, space, touch } from '../theme/tokens.ts';
import { useTheme } from '../theme/useTheme.ts';
import { Touchable } from '../Touchable.tsx';
import type { DateInputProps } from './DateInputProps.ts';

const MODES = {
  date: {
    icon: Calendar,
    format: { dateStyle: 'medium' },
    read: (day: string) => new Date(instantOf(day)),
    write: dayOf,
  },
  time: {
    icon: Clock,
    format: { timeStyle: 'short' },
    read: (time: string) => new Date(instantOf('2020-01-15', time)),
    write: timeOfDay,
  },
} as const;

/** Opens the system's picker: a dialog on Android, and a panel under the field on iOS. */
export function PhoneDateInput({
  label,
  mode,
  value,
  onChange,
  invalid,
  trailing,
}: DateInputProps): ReactNode {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const { clock, system } = usePorts();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const { icon, format, read, write } = MODES[mode];
  const chosen = value === null ? null : read(value);
  const text = chosen
    ? new Intl.DateTimeFormat(system.locale, format).format(chosen)
    : `Choose a ${mode}`;
  const inline = Platform.OS === 'ios';

  function toggle(): void {
    const now = new Date(clock.now());
    Keyboard.dismiss();
    // The panel has no OK button, and reports nothing for a tap on the day that it opened with.
    if (inline && !openedAt && !chosen) onChange(write(now));
    setOpenedAt(openedAt ? null : now);
  }

  return (
    <>
      <Row>
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          aria-expanded={openedAt !== null}
          onPress={toggle}
          style={[styles.box, invalid && styles.invalid]}
        >
          <Text tone={chosen ? 'text' : 'muted'} grow>
            {text}
          </Text>
          <Icon icon={icon} tone="muted" size={20} />
        </Touchable>
        {trailing}
      </Row>
      {openedAt && (
        <DateTimePicker
          testID={`${mode}-picker`}
          mode={mode}
          value={chosen ?? openedAt}
          display={inline ? (mode === 'date' ? 'inline' : 'spinner') : 'default'}
          themeVariant={name === 'light' ? 'light' : 'dark'}
          accentColor={colors.action}
          onDismiss={() => setOpenedAt(null)}
          onValueChange={(_event, date) => {
            if (!inline) setOpenedAt(null);
            onChange(write(date));
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.minimum,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
