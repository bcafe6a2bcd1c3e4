import type { StudyGoal } from '@checkride/core/goal';
import {
  MEDICALS,
  reviewChecklist,
  type ChecklistEntries,
  type Medical,
} from '@checkride/core/oral';
import { dayOf, HOUR } from '@checkride/core/time';
import type { ReactNode } from 'react';

import { examDayChecklist } from '#catalog/examDayChecklist.ts';
import { useNow } from '#ports/useNow.ts';
import { examDaySetting } from '#store/orals/examDaySetting.ts';
import { studyGoalSetting } from '#store/reviews/studyGoalSetting.ts';
import { useDraft, type Draft } from '#store/settings/useDraft.ts';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { DateField } from '#ui/DateField.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { ProgressBar } from '#ui/ProgressBar.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { UnsavedBanner } from '#ui/UnsavedBanner.tsx';

import { CertificateChoice } from './CertificateChoice.tsx';
import { ChecklistRow } from './ChecklistRow.tsx';

const MEDICAL_NAMES: Record<Medical, string> = {
  license: 'Driver’s license',
  under40: 'Medical, under 40',
  from40: 'Medical, 40 or over',
  basicMed: 'BasicMed',
};

export function ExamDayScreen(): ReactNode {
  const goal = useDraft(studyGoalSetting);
  const entries = useDraft(examDaySetting);
  return (
    <Loaded value={goal}>
      {(goalDraft) => (
        <Loaded value={entries}>{(draft) => <Checklist goal={goalDraft} entries={draft} />}</Loaded>
      )}
    </Loaded>
  );
}

function Checklist({
  goal,
  entries,
}: {
  goal: Draft<StudyGoal>;
  entries: Draft<ChecklistEntries>;
}): ReactNode {
  const today = dayOf(useNow(HOUR));
  const certificate = goal.value.certificate ?? 'sport';
  const examDay = goal.value.examDate;
  const { medical, groups, ready, total, problems } = reviewChecklist(
    examDayChecklist,
    entries.value,
    { certificate, today, examDay },
  );
  const retrySave = goal.retrySave ?? entries.retrySave;

  const tick = (id: string, ticked: boolean): void =>
    entries.change((old) => ({
      ...old,
      ticked: old.ticked.filter((other) => other !== id).concat(ticked ? id : []),
    }));
  const date = (id: string, day: string | null): void =>
    entries.change((old) => ({ ...old, dates: { ...old.dates, [id]: day } }));

  return (
    <Screen
      footer={
        <>
          {retrySave && <UnsavedBanner onRetry={retrySave} />}
          <Text variant="small" strong aria-live="polite" numberOfLines={2}>
            {`${ready} of ${total} ready`}
            {problems.length > 0 && (
              <Text
                variant="small"
                strong
                tone="danger"
              >{` · Check ${problems.map(({ title }) => title).join(', ')}`}</Text>
            )}
          </Text>
          <ProgressBar label="Items ready" value={ready / total} tone="success" />
        </>
      }
    >
      <Section title="Your checkride">
        <CertificateChoice
          value={certificate}
          onChange={(chosen) => goal.change((old) => ({ ...old, certificate: chosen }))}
        />
        <DateField
          label="Checkride date"
          value={examDay}
          onChange={(examDate) => goal.change((old) => ({ ...old, examDate }))}
          hint={
            examDay === null
              ? 'Until you set it, dates are checked against today.'
              : 'Your study plan uses this certificate and date too.'
          }
          error={
            examDay !== null && examDay < today
              ? 'That day has passed, so dates are checked against today.'
              : undefined
          }
        />
      </Section>
      <Section title="Medical qualification">
        <ChoiceGroup
          label="Medical qualification"
          choices={MEDICALS[certificate].map((value) => ({ value, label: MEDICAL_NAMES[value] }))}
          value={medical}
          onChange={(chosen) => entries.change((old) => ({ ...old, medical: chosen }))}
        />
      </Section>
      {groups.map(({ title, items }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {items.map((item) => (
              <ChecklistRow
                key={item.id}
                item={item}
                onTick={(ticked) => tick(item.id, ticked)}
                onDate={(day) => date(item.id, day)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
