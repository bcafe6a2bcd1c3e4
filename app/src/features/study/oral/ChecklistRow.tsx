import type { ReviewedItem } from '@checkride/core/oral';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from '#ui/CheckRow.tsx';
import { DateField } from '#ui/DateField.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { space, touch } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

interface Props {
  item: ReviewedItem;
  onTick: (ticked: boolean) => void;
  onDate: (date: string | null) => void;
}

export function ChecklistRow({ item, onTick, onDate }: Props): ReactNode {
  const { title, detail, source, validity, ticked, date, expiry } = item;
  // Large text needs the indent's width for the date.
  const indented = useFontScale() < 1.3;
  return (
    <View>
      <CheckRow label={title} detail={detail} checked={ticked} onChange={onTick} />
      <Stack gap="sm" style={[styles.below, indented && styles.indented]}>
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
  below: { paddingHorizontal: space.md, paddingBottom: space.md },
  indented: { paddingLeft: touch.minimum },
});
