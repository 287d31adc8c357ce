import { View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { Divider } from './ListGroup';

/** One row's slice of a ListGroup card, for a virtualized list. */
export function GroupedRow({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const topRadius = isFirst ? radius.card : 0;
  const bottomRadius = isLast ? radius.card : 0;
  const style = {
    paddingHorizontal: spacing.md + 2,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderBottomWidth: isLast ? 1 : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return (
    <View style={style}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
