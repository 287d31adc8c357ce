import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { getTint, spacing } from '../../theme';
import { splitAtMatch } from './splitAtMatch';

/** A search result, with the digits that match `search` highlighted. */
export function NumberRow({ msisdn, search, onPress }) {
  const { formatMsisdn } = useFormat();
  const [textBefore, matchedText, textAfter] = splitAtMatch(msisdn, search);
  return (
    <Touchable
      label={formatMsisdn(msisdn)}
      onPress={onPress}
      style={{ paddingVertical: spacing.lg }}
    >
      <Row justify="space-between">
        <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
          {textBefore}
          <Text variant="heading" tone="primary" style={{ backgroundColor: getTint('primary') }}>
            {matchedText}
          </Text>
          {textAfter}
        </Text>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
    </Touchable>
  );
}
