import type { ReviewedItem } from '@checkride/core/oral';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from '#ui/CheckRow.tsx';
import { DateField } from '#ui/DateField.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { space, touch } from '#ui/theme/tokens.ts';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

interface Props {
  item: ReviewedItem;
  onTick: (ticked: boolean) => void;
  onDate: (date: string | null) => void;
}

export function ChecklistRow({ item, onTick, onDate }: Props): ReactNode {
  const { title, detail, source, validity, ticked, date, expiry } = item;
  return (
    <View>
      <CheckRow label={title} detail={detail} checked={ticked} onChange={onTick} />
      <Stack gap="sm" style={styles.below}>
        {validity && (
          <DateField
            label={validity.dateLabel}
            value={date}
            onChange={onDate}
            hint={expiry ? undefined : `Lasts ${validity.months} calendar months.`}
            error={expiry?.standing === 'bad' ? expiry.text : undefined}
          />
        )}
        {expiry && expiry.standing !== 'bad' && <FindingRow {...expiry} />}
        <SourceNote source={source} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  below: { paddingLeft: touch.minimum, paddingRight: space.md, paddingBottom: space.md },
});
