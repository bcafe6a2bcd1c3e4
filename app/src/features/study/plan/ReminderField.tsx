import { useState, type ReactNode } from 'react';

import type { ReminderScheduler } from '#ports/Reminders.ts';
import { Banner } from '#ui/Banner.tsx';
import { CheckRow } from '#ui/CheckRow.tsx';
import { DateField } from '#ui/DateField.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { OpenSettingsButton } from '#ui/OpenSettingsButton.tsx';
import { useAction } from '#ui/useAction.ts';

const DEFAULT_TIME = '19:00';

interface Props {
  reminders: ReminderScheduler;
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderField({ reminders, time, onChange }: Props): ReactNode {
  const [refused, setRefused] = useState(false);
  const toggle = useAction(async (wanted: boolean) => {
    const allowed = wanted && (await reminders.requestPermission());
    setRefused(wanted && !allowed);
    onChange(allowed ? DEFAULT_TIME : null);
  }, 'The reminder could not be turned on.');

  return (
    <>
      <ListGroup>
        <CheckRow
          label="Daily reminder"
          detail="Only on days when you have not finished."
          checked={time !== null}
          onChange={toggle.run}
        />
      </ListGroup>
      {refused && (
        <Banner
          tone="caution"
          message="Notifications are off for this app. Allow them in Settings, then turn the reminder on."
        >
          <OpenSettingsButton variant="outlined" />
        </Banner>
      )}
      {time !== null && (
        <DateField mode="time" label="Reminder time" value={time} onChange={onChange} />
      )}
    </>
  );
}
