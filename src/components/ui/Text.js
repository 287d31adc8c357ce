import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, getTextStyle, textVariants, useTheme } from '../../theme';

/** `tone` is a palette key; `color` is for text on artwork. */
export function Text({ variant = 'body', tone, color, align, style, children, ...props }) {
  const { colors } = useTheme();
  const textColor = color ?? colors[tone ?? textVariants[variant].tone ?? 'text'];
  const scriptStyle = getTextStyle(variant, Children.toArray(children).join(''));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[scriptStyle, { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
}
