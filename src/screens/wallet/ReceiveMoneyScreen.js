import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AmountField } from '../../components/AmountField';
import { Logo } from '../../components/Flower';
import { Amount, Button, Column, Row, Screen, Sheet, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useShareView } from '../../hooks/useShareView';
import { parseAmount } from '../../lib/amounts';
import { brand, radius, spacing } from '../../theme';
import { ArrivalNotice } from './ArrivalNotice';
import { buildPaymentLink } from './paymentLink';
import { WalletGate } from './WalletGate';
import { WalletHero } from './WalletHero';

const QR_SIZE = 196;

function RequestCard({ wallet, amountMMK }) {
  const { t, formatMsisdn } = useFormat();
  return (
    <WalletHero style={styles.card}>
      <Row>
        <Logo size={26} />
        <Text variant="strong">{t('wallet.eyebrow')}</Text>
      </Row>
      <View accessible role="img" aria-label={t('wallet.receive.qrCode')} style={styles.qrCode}>
        <QRCode
          value={buildPaymentLink(wallet.msisdn, amountMMK)}
          size={QR_SIZE}
          color={brand.ink}
        />
      </View>
      <Column align="center">
        <Text variant="heading" align="center">
          {wallet.name}
        </Text>
        <Text tone="secondary">{formatMsisdn(wallet.msisdn)}</Text>
        {Boolean(amountMMK) && <Amount value={amountMMK} />}
      </Column>
      <Text variant="secondary" align="center">
        {t('wallet.receive.hint')}
      </Text>
    </WalletHero>
  );
}

function AmountSheet({ range, onSubmit, onClose }) {
  const { t } = useFormat();
  const [text, setText] = useState('');
  const { amountMMK } = parseAmount(text, range);
  return (
    <Sheet title={t('wallet.receive.setAmount')} onClose={onClose}>
      <AmountField autoFocus range={range} value={text} onChangeText={setText} />
      <Button
        label={t('common.done')}
        isDisabled={!amountMMK}
        onPress={() => onSubmit(amountMMK)}
      />
    </Sheet>
  );
}

function ReceiveMoney({ title, wallet, config }) {
  const { t } = useFormat();
  const { viewRef, share } = useShareView();
  const [amountMMK, setAmountMMK] = useState(null);
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);

  function requestAmount(nextAmountMMK) {
    setAmountMMK(nextAmountMMK);
    setIsEnteringAmount(false);
  }

  return (
    <Screen
      title={title}
      footer={<Button icon="share-2" label={t('wallet.receive.share')} onPress={share} />}
    >
      <ArrivalNotice />
      <View ref={viewRef} collapsable={false}>
        <RequestCard wallet={wallet} amountMMK={amountMMK} />
      </View>
      {amountMMK ? (
        <Button
          variant="outline"
          icon="x"
          label={t('wallet.receive.clearAmount')}
          onPress={() => setAmountMMK(null)}
        />
      ) : (
        <Button
          variant="outline"
          icon="edit-3"
          label={t('wallet.receive.setAmount')}
          onPress={() => setIsEnteringAmount(true)}
        />
      )}
      {isEnteringAmount && (
        <AmountSheet
          range={{ maxMMK: config.wallet.dailyLimitMMK }}
          onSubmit={requestAmount}
          onClose={() => setIsEnteringAmount(false)}
        />
      )}
    </Screen>
  );
}

export function ReceiveMoneyScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.receive.title')}>
      {(props) => <ReceiveMoney {...props} />}
    </WalletGate>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  qrCode: { padding: spacing.gutter, borderRadius: radius.card, backgroundColor: brand.white },
});
