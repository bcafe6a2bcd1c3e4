import type { DeckOptions } from '@checkride/core/study';
import Funnel from 'lucide-react-native/icons/funnel';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';

import { Chip } from '#ui/Chip.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, touch } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';

interface Props extends DeckOptions {
  iconsOnly?: boolean;
  onChange: (changes: Partial<DeckOptions>) => void;
}

const newSeed = () => Math.floor(Math.random() * 2 ** 31);

export function DeckToggles({ shuffleSeed, reviewOnly, iconsOnly, onChange }: Props): ReactNode {
  const styles = useStyles();
  const toggles = [
    {
      label: 'Shuffle',
      icon: Shuffle,
      selected: shuffleSeed !== null,
      onPress: () => onChange({ shuffleSeed: shuffleSeed === null ? newSeed() : null }),
    },
    {
      label: 'Review only',
      icon: Funnel,
      selected: reviewOnly,
      onPress: () => onChange({ reviewOnly: !reviewOnly }),
    },
  ];

  if (!iconsOnly) {
    return (
      <Row wrap>
        {toggles.map((toggle) => (
          <Chip key={toggle.label} {...toggle} grow />
        ))}
      </Row>
    );
  }
  return toggles.map(({ label, icon, selected, onPress }) => (
    <Touchable
      key={label}
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.toggle, selected && styles.selected]}
    >
      <Icon icon={icon} tone={selected ? 'card' : 'action'} />
    </Touchable>
  ));
}

const useStyles = makeStyles((colors) => ({
  toggle: {
    width: touch.minimum,
    height: touch.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.action },
}));
