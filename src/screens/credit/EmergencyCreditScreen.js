import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DialActions } from '../../components/DialActions';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Button, EmptyState, QueryView, Screen, StaleNotice } from '../../components/ui';
import { setActiveNumber, useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePayment } from '../../hooks/usePayment';
import { fetchLoanStatus } from '../../lib/api/loansClient';
import { PERSISTED } from '../../lib/queryCache';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { EligibilityCard } from './EligibilityCard';
import { buildCostRows, LoanOffer } from './LoanOffer';
import { LoanTerms } from './LoanTerms';
import { RepaidLoans } from './RepaidLoans';

function LinkedNumberScreen() {
  const { t, formatMsisdn } = useFormat();
  const { msisdn, ownMsisdn } = useActiveNumber();
  return (
    <Screen title={t('credit.title')}>
      <EmptyState
        icon="life-buoy"
        title={t('credit.ownOnlyTitle')}
        message={t('credit.ownOnlyMessage', { number: formatMsisdn(msisdn) })}
        action={{ label: t('credit.switchToOwn'), onPress: () => setActiveNumber(ownMsisdn) }}
      />
    </Screen>
  );
}

function OwnNumberScreen() {
  const format = useFormat();
  const { t, formatMoney } = format;
  const { openScreen } = useOpenScreen();
  const isOffline = useIsOffline();
  const payment = usePayment();
  const query = useQuery({
    queryKey: ['loans'],
    queryFn: fetchLoanStatus,
    ...PERSISTED,
    staleTime: 0,
  });
  const [selectedAmountMMK, setSelectedAmountMMK] = useState();
  const offers = query.data?.terms.offers;
  const offer = offers?.find(({ amountMMK }) => amountMMK === selectedAmountMMK) ?? offers?.[0];
  const isEligible = query.data?.eligibility === 'eligible';

  function confirmLoan() {
    payment.start({
      path: '/loans',
      body: { amountMMK: offer.amountMMK },
      title: t('credit.title'),
      amountMMK: offer.amountMMK,
      rows: buildCostRows(offer, format),
      confirmLabel: t('credit.accept'),
    });
  }

  const action = isEligible
    ? { label: t('credit.borrow', { amount: formatMoney(offer.amountMMK) }), onPress: confirmLoan }
    : { label: t('common.topUp'), icon: 'plus', onPress: () => openScreen('TopUp') };

  return (
    <Screen
      title={t('credit.title')}
      footer={query.data && <Button {...action} />}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      {isOffline && <DialActions actions={['loan']} />}
      <QueryView query={query} skeletonHeights={[96, 116, 120, 180]} hasStaleNotice={false}>
        {(status) => (
          <>
            <EligibilityCard status={status} />
            {isEligible && (
              <LoanOffer
                offers={offers}
                selectedOffer={offer}
                onSelect={({ amountMMK }) => setSelectedAmountMMK(amountMMK)}
              />
            )}
            <LoanTerms terms={status.terms} />
            <RepaidLoans loans={status.items} />
          </>
        )}
      </QueryView>
      <PaymentSheet payment={payment} />
    </Screen>
  );
}

export function EmergencyCreditScreen() {
  return useActiveNumber().isOwn ? <OwnNumberScreen /> : <LinkedNumberScreen />;
}
