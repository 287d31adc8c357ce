import { useRef } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Flower } from '../../components/Flower';
import { Button, Column, Row, Text, showToast } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { buildScreenLink } from '../../lib/contract';
import { nativeModules } from '../../lib/nativeModules';
import { brand, radius, spacing } from '../../theme';
import { HeroCard } from './HeroCard';

const QR_SIZE = 76;

/** The own code on a card that is also shared as a picture, and the buttons that share it. */
export function InvitationCard({ summary: { code, terms } }) {
  const { t, formatData, formatMoney } = useFormat();
  const copyText = useCopyText();
  const cardRef = useRef(null);
  const link = buildScreenLink('Invite', { referralCode: code });
  const offer = {
    data: formatData(terms.rewardDataMB),
    amount: formatMoney(terms.requiredSpendingMMK),
  };

  const showShareError = () => showToast(t('common.shareFailed'));
  const shareText = () =>
    Share.share({ message: t('referral.shareMessage', { ...offer, code, link }) }).catch(
      showShareError,
    );
  const shareCard = () => nativeModules.shareViewAsImage(cardRef).catch(showShareError);

  return (
    <>
      <View ref={cardRef} collapsable={false}>
        <HeroCard gradient={[brand.amber, brand.orange]}>
          <Column gap="xs">
            <Row gap="xs">
              <Flower size={18} color={brand.ink} />
              <Text variant="strong" color={brand.ink}>
                {t('common.appName')}
              </Text>
            </Row>
            <Text variant="title" color={brand.ink} role="heading">
              {t('referral.cardTitle', offer)}
            </Text>
            <Text variant="secondary" color={brand.ink}>
              {t('referral.cardMessage', offer)}
            </Text>
          </Column>
          <Row style={styles.codePanel}>
            <Column isFlexible>
              <Text variant="label" color={brand.ink}>
                {t('referral.code')}
              </Text>
              <Text
                variant="title"
                color={brand.ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.code}
              >
                {code}
              </Text>
            </Column>
            <QRCode value={link} size={QR_SIZE} />
          </Row>
        </HeroCard>
      </View>
      <Button icon="share-2" label={t('referral.shareText')} onPress={shareText} />
      <Row align="stretch">
        <Button
          variant="outline"
          isCompact
          icon="copy"
          label={t('referral.copyCode')}
          onPress={() => copyText(code)}
          style={styles.action}
        />
        <Button
          variant="outline"
          isCompact
          icon="image"
          label={t('referral.shareCard')}
          onPress={shareCard}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: { padding: spacing.md, borderRadius: radius.card, backgroundColor: brand.white },
  code: { fontSize: 24 },
  action: { flex: 1 },
});
