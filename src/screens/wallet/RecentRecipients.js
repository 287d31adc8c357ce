import { useQuery } from '@tanstack/react-query';
import { ChipGroup } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchRecentRecipients } from '../../lib/api/walletClient';
import { normalizeDigits } from '../../lib/contract';
import { PERSISTED } from '../../lib/queryCache';

const VISIBLE_DIGIT_COUNT = 3;

/** Shortcuts that fill the number field, whose text is `number`. */
export function RecentRecipients({ number, onSelect }) {
  const { t, formatMsisdn } = useFormat();
  const { data } = useQuery({
    queryKey: ['walletRecipients'],
    queryFn: fetchRecentRecipients,
    ...PERSISTED,
  });
  if (!data?.items.length) return null;

  const options = data.items.map(({ msisdn, maskedName }) => ({
    value: formatMsisdn(msisdn),
    label: `${maskedName} · ${msisdn.slice(-VISIBLE_DIGIT_COUNT)}`,
  }));
  const selectedOption = options.find(
    ({ value }) => normalizeDigits(value) === normalizeDigits(number),
  );
  return (
    <ChipGroup
      label={t('wallet.send.recent')}
      options={options}
      value={selectedOption?.value}
      onChange={onSelect}
    />
  );
}
