export interface Colors {
  background: string;
  card: string;
  text: string;
  muted: string;
  /** The edge of a control, at 3:1 contrast. */
  outline: string;
  /** A decorative edge or divider. */
  hairline: string;
  action: string;
  /** A faint wash of `action`, behind icons and selected things. */
  tint: string;
  caution: string;
  success: string;
  danger: string;
  vfr: string;
  mvfr: string;
  ifr: string;
  lifr: string;
  scrim: string;
}

/** The colours that text and icons may take. `card` is for text on a filled shape. */
export type Tone = Exclude<keyof Colors, 'background' | 'outline' | 'hairline' | 'tint' | 'scrim'>;

export interface Theme {
  name: 'light' | 'dark' | 'night';
  colors: Colors;
  /** Pictures are dimmed at night. */
  imageOpacity: number;
}

function defineTheme(
  name: Theme['name'],
  colors: Omit<Colors, 'success' | 'danger' | 'scrim'>,
): Theme {
  return {
    name,
    colors: { ...colors, success: colors.vfr, danger: colors.ifr, scrim: '#000000A6' },
    imageOpacity: name === 'night' ? 0.6 : 1,
  };
}

export const themes = {
  light: defineTheme('light', {
    background: '#F4F6F8',
    card: '#FFFFFF',
    text: '#111B26',
    muted: '#4C5B6B',
    outline: '#74828F',
    hairline: '#DDE3E9',
    action: '#0B5670',
    tint: '#E3EFF4',
    caution: '#8A5300',
    vfr: '#0C7F5A',
    mvfr: '#0940BB',
    ifr: '#A5220B',
    lifr: '#692550',
  }),
  dark: defineTheme('dark', {
    background: '#0C131A',
    card: '#17212B',
    text: '#E8EEF4',
    muted: '#A0AFBE',
    outline: '#6B7C8D',
    hairline: '#283542',
    action: '#6FD0EE',
    tint: '#1B3441',
    caution: '#F5B942',
    vfr: '#71F2AE',
    mvfr: '#4B85FE',
    ifr: '#FB5C39',
    lifr: '#FFBEFE',
  }),
  night: defineTheme('night', {
    background: '#000000',
    card: '#12100D',
    text: '#B5A58C',
    muted: '#8E8270',
    outline: '#6B6254',
    hairline: '#29241D',
    action: '#6C9BA8',
    tint: '#10191B',
    caution: '#C28A2B',
    vfr: '#23BD8D',
    mvfr: '#3378F5',
    ifr: '#E94A2F',
    lifr: '#DA8FBF',
  }),
};
