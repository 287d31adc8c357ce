import { StyleSheet, View } from 'react-native';
import { Column, IconBadge, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, useTheme } from '../../theme';
import { WalletHero } from './WalletHero';

const DIGIT_PLACEHOLDER = '••••••';

/** A drawing of a national registration card that marks the digits to type. */
export function NrcPicture({ name }) {
  const { t } = useFormat();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <WalletHero>
        <Row gap="md">
          <IconBadge icon="user" tone="gold" size={60} />
          <Column isFlexible gap="xs">
            <Text variant="rowTitle" tone={name ? 'text' : 'secondary'} numberOfLines={1}>
              {name || t('wallet.open.name')}
            </Text>
            <Row gap="xs" canWrap>
              <Text variant="secondary">{t('wallet.nrc.samplePrefix')}</Text>
              <View style={[styles.marker, { borderColor: colors.primary }]}>
                <Text variant="strong">{DIGIT_PLACEHOLDER}</Text>
              </View>
            </Row>
          </Column>
        </Row>
      </WalletHero>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { paddingHorizontal: spacing.sm, borderWidth: 1.5, borderRadius: radius.pill },
});
