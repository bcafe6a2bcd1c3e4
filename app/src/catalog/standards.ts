import content from '@checkride/content/standards.json' with { type: 'json' };
import type { Certificate } from '@checkride/core/content';
import type { Standard } from '@checkride/core/standards';

/** What the checkride tests for each certificate. */
export const standards: Record<Certificate, Standard> = content;
