import type { Kind } from '@checkride/core/backup';
import { formatCount } from '@checkride/core/numbers';
import { formatDate } from '@checkride/core/time';
import type { ReactNode } from 'react';

import type { CheckedBackup } from '#store/transfer/restoreBackup.ts';
import { Banner } from '#ui/Banner.tsx';
import { Card } from '#ui/Card.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

const LABELS: [Kind, string][] = [
  ['categories', 'Categories'],
  ['cards', 'Your cards'],
  ['progress', 'Marked cards'],
  ['reviews', 'Reviews'],
  ['attempts', 'Quizzes, drills and orals'],
  ['routes', 'Routes'],
  ['tracks', 'Tracks'],
  ['settings', 'Airplane and settings'],
];

export function BackupContents({
  backup: { file, createdAt, counts },
}: {
  backup: CheckedBackup;
}): ReactNode {
  return (
    <>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="question">
          Backup of {formatDate(createdAt)}
        </Text>
        <Text variant="small" tone="muted">
          {file.name}
        </Text>
      </Stack>
      <Card>
        {LABELS.map(([kind, label]) => (
          <Row key={kind} accessible>
            <Text grow>{label}</Text>
            <Text mono>{formatCount(counts[kind] ?? 0)}</Text>
          </Row>
        ))}
      </Card>
      <Banner message="Restoring adds what this device lacks. It deletes nothing, and keeps anything that you changed more recently." />
    </>
  );
}
