import { useState } from 'react';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { EmptyState, QueryView, Screen, Skeleton } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOperatorLookup } from '../../hooks/useOperatorLookup';
import { useWallet } from '../../hooks/useWallet';
import { ON_NET_OPERATOR } from '../../lib/walletRequests';
import { PackBuilder } from './PackBuilder';
import { PackCatalog } from './PackCatalog';
import { PackPurchaseSheet } from './PackPurchaseSheet';
import { PackViewTabs } from './PackViewTabs';
import { usePackPurchase } from './usePackPurchase';

function RecipientPacks({ recipient: { msisdn, operator } }) {
  const [tab, setTab] = useState('catalog');
  const purchase = usePackPurchase({ msisdn, operator, isWalletOnly: true });
  const isBuilding = tab === 'builder';
  return (
    <>
      {operator === ON_NET_OPERATOR && <PackViewTabs isBuilding={isBuilding} onChange={setTab} />}
      {isBuilding ? (
        <PackBuilder balanceMMK={purchase.sourceBalanceMMK} onBuy={purchase.buyPack} />
      ) : (
        <PackCatalog operator={operator} onBuy={purchase.buyPack} />
      )}
      <PackPurchaseSheet purchase={purchase} />
    </>
  );
}

function RecipientForm({ initialNumber }) {
  const { t } = useFormat();
  const [number, setNumber] = useState(initialNumber);
  const lookup = useOperatorLookup(number);
  const { recipient, isLoading } = lookup;
  return (
    <>
      <PhoneNumberField
        hasContactPicker
        value={number}
        onChangeText={setNumber}
        lookup={lookup}
        hint={t('packs.anyNumber.paidFromWallet')}
      />
      {recipient && <RecipientPacks key={recipient.msisdn} recipient={recipient} />}
      {isLoading && <Skeleton heights={[44, 88, 88]} />}
      {!recipient && !isLoading && (
        <EmptyState
          icon="user-plus"
          title={t('packs.anyNumber.emptyTitle')}
          message={t('packs.anyNumber.emptyMessage')}
        />
      )}
    </>
  );
}

/** Buys a pack from the wallet for a number on any operator. `route.params.msisdn` fills the field. */
export function BuyPackForNumberScreen({ route }) {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const msisdn = route.params?.msisdn;
  return (
    <Screen title={t('packs.anyNumber.title')}>
      <QueryView query={useWallet()} skeletonHeights={[76, 88, 88]}>
        {(wallet) =>
          wallet ? (
            <RecipientForm initialNumber={msisdn ? formatMsisdn(msisdn) : ''} />
          ) : (
            <EmptyState
              icon="credit-card"
              tone="gold"
              title={t('packs.anyNumber.noWalletTitle')}
              message={t('packs.anyNumber.noWalletMessage')}
              action={{
                label: t('wallet.open.action'),
                onPress: () => openScreen('OpenWallet'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
