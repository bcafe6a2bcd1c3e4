import type { Certificate } from '@checkride/core/content';
import type { ReactNode } from 'react';

import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';

const CERTIFICATES: Choice<Certificate>[] = [
  { value: 'sport', label: 'Sport pilot' },
  { value: 'private', label: 'Private pilot' },
];

interface Props {
  value: Certificate | null;
  onChange: (certificate: Certificate) => void;
}

export function CertificateChoice(props: Props): ReactNode {
  return <ChoiceGroup label="Certificate" choices={CERTIFICATES} {...props} />;
}
