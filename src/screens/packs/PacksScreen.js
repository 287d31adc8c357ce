import { useState } from 'react';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Screen, SegmentedTabs } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { usePayment } from '../../hooks/usePayment';
import { PURCHASE_PATH } from '../../lib/api/packsClient';
import { PackBuilder } from './PackBuilder';
import { PackCatalog } from './PackCatalog';

export function PacksScreen() {
  const { t, formatMsisdn, formatContents, formatDays } = useFormat();
  const { msisdn } = useActiveNumber();
  const mainMMK = useHome().data?.balance.mainMMK;
  const payment = usePayment();
  const [view, setView] = useState('catalog');

  function confirmPurchase(title, pack, selection) {
    payment.start({
      path: PURCHASE_PATH,
      body: { msisdn, ...selection, paymentSource: 'main', expectedPriceMMK: pack.priceMMK },
      title,
      amountMMK: pack.priceMMK,
      sourceBalanceMMK: mainMMK,
      rows: [
        { label: t('payment.to'), value: formatMsisdn(msisdn) },
        { label: t('packs.contents'), value: formatContents(pack) },
        { label: t('packs.validity'), value: formatDays(pack.validityDays) },
        { label: t('payment.paidWith'), value: t('payment.sources.main') },
      ],
    });
  }

  const views = ['catalog', 'builder'].map((value) => ({ value, label: t(`packs.${value}`) }));
  return (
    <Screen
      isTab
      eyebrow={t('packs.forNumber', { number: formatMsisdn(msisdn) })}
      title={t('tabs.Packs')}
    >
      <SegmentedTabs options={views} value={view} onChange={setView} />
      {view === 'catalog' ? (
        <PackCatalog onBuy={confirmPurchase} />
      ) : (
        <PackBuilder onBuy={confirmPurchase} />
      )}
      <PaymentSheet payment={payment} />
    </Screen>
  );
}
