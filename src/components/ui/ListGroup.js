import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Card } from './Card';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, ...props }) {
  return (
    <Card gap={null} style={{ paddingVertical: 0, paddingHorizontal: spacing.md + 2 }} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
