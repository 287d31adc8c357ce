import { Column, Text } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';

export function NumberSwitcher({ greeting }) {
  const { formatMsisdn } = useFormat();
  const { msisdn } = useActiveNumber();
  return (
    <Column>
      <Text variant="secondary" numberOfLines={1}>
        {greeting}
      </Text>
      <Text variant="rowTitle">{formatMsisdn(msisdn)}</Text>
    </Column>
  );
}
