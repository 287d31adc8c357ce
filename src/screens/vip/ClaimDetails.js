import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Column, Notice, Text } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { brand, radius, spacing } from '../../theme';

const QR_SIZE = 148;

const formatCode = (code) => code.replace(/^(.{4})/, '$1-');

/** The code to show at the shop, or why it no longer works. */
export function ClaimDetails({ claim: { status, code, expiresAt, redeemedAt } }) {
  const { t, formatDateTime } = useFormat();
  const copyText = useCopyText();

  if (status === 'redeemed') {
    return (
      <Notice tone="success" message={t('vip.usedAt', { time: formatDateTime(redeemedAt) })} />
    );
  }
  const time = formatDateTime(expiresAt);
  if (status === 'expired') {
    return <Notice tone="warning" icon="clock" message={t('vip.expiredAt', { time })} />;
  }
  return (
    <>
      <Column gap="md" align="center" style={styles.ticket}>
        <QRCode value={code} size={QR_SIZE} />
        <Text variant="title" color={brand.ink} selectable style={styles.code}>
          {formatCode(code)}
        </Text>
      </Column>
      <Text variant="secondary" align="center">
        {t('vip.showCode', { time })}
      </Text>
      <Button
        variant="outline"
        icon="copy"
        label={t('vip.copyCode')}
        onPress={() => copyText(code)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: brand.white,
  },
  code: { letterSpacing: 2 },
});
