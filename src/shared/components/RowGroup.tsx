import {Children, Fragment, isValidElement} from 'react';
import type {ViewProps} from 'react-native';

import {Card} from './Card';
import {Divider} from './Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({children, ...viewProps}: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps} isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
