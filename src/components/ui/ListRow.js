import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` replaces the icon square; `trailing` replaces the chevron of a pressable row. */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
      </Column>
      {trailing ?? (props.onPress && <Icon name="chevron-right" size={18} tone="secondary" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
