import { countOf } from '@checkride/core/numbers';

export const countCards = (count: number): string => countOf(count, 'card');
