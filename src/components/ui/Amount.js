import { useFormat } from '../../hooks/useFormat';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_FULL_SIZE_LENGTH = 7;
const MAX_NUMBER_SCALE = 1.1;

/** A large number with a small unit, by default the currency. A long number is set smaller. */
export function Amount({ value, unit, variant = 'amount', tone, color, justify }) {
  const { t, formatNumber } = useFormat();
  const text = formatNumber(value);
  const unitText = unit ?? t('common.currency');
  const isLong = variant === 'amount' && text.length > MAX_FULL_SIZE_LENGTH;
  return (
    <Row
      gap="xs"
      align="baseline"
      justify={justify}
      accessible
      role="img"
      aria-label={`${text} ${unitText}`}
    >
      <Text
        variant={isLong ? 'title' : variant}
        tone={tone}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_NUMBER_SCALE}
      >
        {text}
      </Text>
      <Text variant="rowTitle" tone={tone} color={color} style={{ flexShrink: 0 }}>
        {unitText}
      </Text>
    </Row>
  );
}
