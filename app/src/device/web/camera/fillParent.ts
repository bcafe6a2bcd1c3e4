import type { CSSProperties } from 'react';

export const fillParent: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
