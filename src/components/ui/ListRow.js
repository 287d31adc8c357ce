import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_ICON_AND_BUTTON = 350;

/** `leading` replaces the icon square; `trailing` replaces the chevron of a pressable row. */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const { width, fontScale } = useWindowDimensions();
  // On a narrow screen or with large text, the icon gives its width to the text.
  const isCramped = trailing?.type === Button && width / fontScale < MIN_WIDTH_FOR_ICON_AND_BUTTON;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading ?? (icon && !isCramped && <IconBadge icon={icon} tone={tone} />)}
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
