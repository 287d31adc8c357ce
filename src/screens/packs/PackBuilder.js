import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Amount, Button, Card, Column, QueryView, Row, Text } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { quoteCustomPack } from '../../lib/api/packsClient';
import { calculateCustomPackPrice } from '../../lib/contract';
import { AmountSlider } from './AmountSlider';
import { buildSliderStops } from './sliderStops';

const INITIAL_AMOUNTS = { dataMB: 2000, voiceMin: 30 };

/** Returns the server's quote once it has arrived for these amounts, and until then the preview. */
function useCustomPackPrice(customPack, pricing, isEmpty) {
  const isSettled = useDebouncedValue(customPack) === customPack;
  const { data: quote } = useQuery({
    queryKey: ['packQuote', customPack],
    queryFn: () => quoteCustomPack(customPack),
    enabled: isSettled && !isEmpty,
  });
  return quote?.priceMMK ?? calculateCustomPackPrice(customPack, pricing);
}

function BalanceAfter({ amountMMK }) {
  const { t, formatMoney } = useFormat();
  const isShort = amountMMK < 0;
  return (
    <Column align="flex-end" style={{ flexGrow: 1 }}>
      <Text variant="secondary">{t(isShort ? 'packs.shortBy' : 'payment.balanceAfter')}</Text>
      <Text variant="strong" tone={isShort ? 'warning' : 'text'}>
        {formatMoney(Math.abs(amountMMK))}
      </Text>
    </Column>
  );
}

function BuilderForm({ limits, balanceMMK, onBuy }) {
  const { t, formatNumber, formatMinutes, formatDays } = useFormat();
  const validityStops = limits.pricing.validityRates.map((rate) => rate.validityDays);
  const [customPack, setCustomPack] = useState({
    ...INITIAL_AMOUNTS,
    validityDays: validityStops[0],
  });
  const isEmpty = customPack.dataMB === 0 && customPack.voiceMin === 0;
  const priceMMK = useCustomPackPrice(customPack, limits.pricing, isEmpty);

  const bindField = (field) => ({
    value: customPack[field],
    onChange: (value) => setCustomPack((current) => ({ ...current, [field]: value })),
  });

  return (
    <>
      <Card gap="lg">
        <AmountSlider
          icon="wifi"
          label={t('common.allowances.dataMB')}
          stops={buildSliderStops(limits.dataMB)}
          step={limits.dataMB.step}
          formatValue={(dataMB) => t('packs.megabytes', { amount: formatNumber(dataMB) })}
          {...bindField('dataMB')}
        />
        <AmountSlider
          icon="phone"
          label={t('packs.minutes')}
          stops={buildSliderStops(limits.voiceMin)}
          step={limits.voiceMin.step}
          formatValue={formatMinutes}
          {...bindField('voiceMin')}
        />
        <AmountSlider
          icon="calendar"
          label={t('packs.validity')}
          stops={validityStops}
          formatValue={formatDays}
          {...bindField('validityDays')}
        />
      </Card>
      <Card>
        <Row justify="space-between" canWrap>
          <Column>
            <Text variant="secondary">{t('packs.yourPrice')}</Text>
            <Amount value={priceMMK} />
          </Column>
          {balanceMMK !== undefined && <BalanceAfter amountMMK={balanceMMK - priceMMK} />}
        </Row>
        {isEmpty && <Text tone="warning">{t('packs.emptyPack')}</Text>}
        <Button
          label={t('packs.buyThisPack')}
          isDisabled={isEmpty}
          onPress={() => onBuy({ ...customPack, priceMMK })}
        />
      </Card>
    </>
  );
}

/** `balanceMMK` is the balance that pays by default. */
export function PackBuilder({ balanceMMK, onBuy }) {
  return (
    <QueryView query={useAppConfig()} skeletonHeights={[290, 160]}>
      {({ packBuilder }) => (
        <BuilderForm limits={packBuilder} balanceMMK={balanceMMK} onBuy={onBuy} />
      )}
    </QueryView>
  );
}
