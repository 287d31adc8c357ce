import { View } from 'react-native';
import { getFillColor, getTint, radius, spacing, useTheme, withOpacity } from '../../theme';
import { Touchable } from './Touchable';

const TONE_BORDER_OPACITY = 0.4;

/** `tone` tints the card. With `onPress`, the whole card is a button. */
export function Card({ tone, gap = 'md', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const cardStyle = {
    gap: spacing[gap],
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: tone ? withOpacity(getFillColor(tone), TONE_BORDER_OPACITY) : colors.border,
    backgroundColor: tone ? getTint(tone) : colors.card,
  };
  return <Container style={[cardStyle, style]} {...props} />;
}
