import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PaymentSourcePicker } from '../../components/payments/PaymentSourcePicker';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, Notice, QueryPlaceholder, Screen, Section } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOperatorLookup } from '../../hooks/useOperatorLookup';
import { usePayment } from '../../hooks/usePayment';
import { useWallet } from '../../hooks/useWallet';
import { fetchDeliveryAreas } from '../../lib/api/simOrdersClient';
import { playErrorHaptic, playSuccessHaptic } from '../../lib/haptics';
import { PERSISTED_CATALOG } from '../../lib/queryCache';
import { removePayment } from '../../lib/stores/paymentsStore';
import { AddressFields } from './AddressFields';
import { buildOrderRequest } from './buildOrderRequest';
import { SimNumberField, SimTypeField } from './SimFields';

function OrderForm({ route, navigation, regions, config: { priceMMK, maxStreetLength } }) {
  const format = useFormat();
  const { t, formatMsisdn, formatMoney } = format;
  const { ownMsisdn } = useActiveNumber();
  const wallet = useWallet().data;
  const [simType, setSimType] = useState('standard');
  const [address, setAddress] = useState({ region: null, township: null, street: '' });
  const [contactText, setContactText] = useState(formatMsisdn(ownMsisdn));
  const [chosenSource, setChosenSource] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const contactLookup = useOperatorLookup(contactText);
  const payment = usePayment({ onSent: showOutcome });

  // The number search returns its choice through the route.
  const reservedMsisdn = route.params?.reservedMsisdn ?? null;
  const walletBalanceMMK = wallet?.balanceMMK;
  const canWalletPay = wallet?.status === 'active' && walletBalanceMMK >= priceMMK;
  const paymentSource = chosenSource ?? (canWalletPay ? 'wallet' : 'cash');
  const isOwnContact = contactText === formatMsisdn(ownMsisdn);
  const contactMsisdn = isOwnContact ? ownMsisdn : contactLookup.recipient?.msisdn;
  const isComplete = Boolean(address.township && address.street.trim() && contactMsisdn);
  const isContactMissing = !contactMsisdn && !contactLookup.isLoading && !contactLookup.error;

  function showOutcome(id, transaction) {
    if (!transaction) return navigation.replace('Receipt', { transactionId: id });
    removePayment(id);
    playSuccessHaptic();
    navigation.replace('SimOrder', { orderId: id });
  }

  function confirmOrder() {
    setShowsErrors(!isComplete);
    if (!isComplete) return playErrorHaptic();
    const form = { simType, reservedMsisdn, address, contactMsisdn, paymentSource };
    payment.start(buildOrderRequest(form, { priceMMK, walletBalanceMMK }, format));
  }

  const footer = (
    <>
      {showsErrors && !isComplete && <Notice tone="danger" message={t('simOrders.incomplete')} />}
      <Button label={`${t('common.continue')} · ${formatMoney(priceMMK)}`} onPress={confirmOrder} />
    </>
  );
  return (
    <Screen title={t('simOrders.newOrder')} footer={footer}>
      <SimTypeField value={simType} onChange={setSimType} />
      <SimNumberField
        value={reservedMsisdn}
        onChange={(msisdn) => navigation.setParams({ reservedMsisdn: msisdn ?? undefined })}
      />
      <Section title={t('simOrders.delivery')}>
        <AddressFields
          regions={regions}
          address={address}
          maxStreetLength={maxStreetLength}
          showsErrors={showsErrors}
          onChange={setAddress}
        />
      </Section>
      <PhoneNumberField
        label={t('simOrders.contact')}
        hint={t('simOrders.contactHint')}
        error={showsErrors && isContactMissing ? t('simOrders.contactMissing') : undefined}
        value={contactText}
        onChangeText={setContactText}
        lookup={isOwnContact ? undefined : contactLookup}
        hasContactPicker
      />
      <Section title={t('wallet.payWith')}>
        <PaymentSourcePicker
          sources={['wallet', 'cash']}
          value={paymentSource}
          onChange={setChosenSource}
        />
      </Section>
      <PaymentSheet payment={payment} />
      <DiscardGuard
        hasInput={address.region !== null || address.street.trim() !== ''}
        title={t('simOrders.discardTitle')}
        message={t('simOrders.discardMessage')}
      />
    </Screen>
  );
}

export function NewSimOrderScreen(screenProps) {
  const { t, language } = useFormat();
  const configQuery = useAppConfig();
  // The server sorts by name in the request's language.
  const regionsQuery = useQuery({
    queryKey: ['deliveryAreas', { language }],
    queryFn: fetchDeliveryAreas,
    ...PERSISTED_CATALOG,
  });

  const emptyQuery = [regionsQuery, configQuery].find((query) => query.data === undefined);
  if (emptyQuery) {
    return (
      <Screen title={t('simOrders.newOrder')}>
        <QueryPlaceholder query={emptyQuery} skeletonHeights={[140, 72, 54, 54, 54]} />
      </Screen>
    );
  }
  return (
    <OrderForm
      {...screenProps}
      regions={regionsQuery.data.items}
      config={configQuery.data.simOrders}
    />
  );
}
