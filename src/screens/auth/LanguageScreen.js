import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Flower } from '../../components/Flower';
import { Column, ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { LANGUAGE_OPTIONS, changeLanguage } from '../../lib/language';
import { brand, radius, spacing } from '../../theme';

/** Shows each text in both languages, since none is chosen yet. */
export function LanguageScreen() {
  const { t } = useTranslation();
  const choices = (
    <ListGroup>
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <ListRow
          key={value}
          icon="globe"
          title={label}
          subtitle={t('auth.continueInLanguage', { lng: value })}
          onPress={() => changeLanguage(value)}
        />
      ))}
    </ListGroup>
  );
  return (
    <Screen header={<View />} footer={choices}>
      <LinearGradient colors={[brand.amber, brand.orange]} style={styles.hero}>
        <Flower size={340} color={brand.white} opacity={0.2} style={styles.watermark} />
        <Flower size={64} color={brand.ink} />
        <Column>
          <Text variant="amount" role="heading" color={brand.ink}>
            {t('common.appName', { lng: 'en' })}
          </Text>
          {LANGUAGE_OPTIONS.map(({ value }) => (
            <Text key={value} variant="rowTitle" color={brand.ink}>
              {t('auth.tagline', { lng: value })}
            </Text>
          ))}
        </Column>
      </LinearGradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    marginBottom: -spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -40, right: -90 },
});
