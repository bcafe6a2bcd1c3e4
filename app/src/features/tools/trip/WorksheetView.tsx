import { TRANSCRIPTION_NOTICE } from '@checkride/core/trip';
import type { Worksheet } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { Card } from '#ui/Card.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Text } from '#ui/Text.tsx';
import { Figures } from '#ui/worksheet/Figures.tsx';
import { FigureTable } from '#ui/worksheet/FigureTable.tsx';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';
import { LineList } from '#ui/worksheet/LineList.tsx';

interface Props {
  sheet: Worksheet;
  chart?: ReactNode;
}

export function WorksheetView({ sheet, chart }: Props): ReactNode {
  const passed = sheet.findings.filter(({ standing }) => standing === 'good');
  const concerns = sheet.findings.filter(({ standing }) => standing !== 'good');
  return (
    <>
      <Card>
        <FindingRow {...sheet.verdict} variant="question" />
        {sheet.figures.length > 0 && <Figures figures={sheet.figures} variant="question" />}
        {concerns.map((finding) => (
          <FindingRow key={finding.text} {...finding} />
        ))}
      </Card>
      {chart}
      {sheet.table && <FigureTable {...sheet.table} />}
      {passed.length > 0 && (
        <Section title="Checks passed">
          <Card>
            {passed.map((finding) => (
              <FindingRow key={finding.text} {...finding} />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Given">
        <LineList lines={sheet.given} />
      </Section>
      {sheet.working.map(({ title, lines }, index) => (
        <Section key={index} title={`Working: ${title}`}>
          <LineList lines={lines} />
        </Section>
      ))}
      <Section title="Conditions and sources">
        {sheet.assumptions.map((text) => (
          <Text key={text} variant="small">
            {text}
          </Text>
        ))}
        {sheet.sources.map((source) => (
          <SourceNote key={source} source={source} />
        ))}
      </Section>
      <Banner message={TRANSCRIPTION_NOTICE} />
    </>
  );
}
