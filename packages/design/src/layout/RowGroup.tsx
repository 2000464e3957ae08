import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a divider between its children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...viewProps} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
});
