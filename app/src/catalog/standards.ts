import content from '@checkride/content/standards.json' with { type: 'json' };
import { type Certificate, type Standard } from '@checkride/core/content';

/** What the checkride tests for each certificate. */
export const standards: Record<Certificate, Standard> = content;
