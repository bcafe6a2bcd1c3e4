import { Children, isValidElement, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card.tsx';
import { Divider } from './Divider.tsx';

/** A few rows on one card, with lines between them. Lists that grow use `List`. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, padding: 0 } });
