import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../components/ui';
import { MiniPlayer } from '../screens/media/MiniPlayer';
import { spacing, useTheme } from '../theme';

const ICON_BY_TAB = {
  Home: 'home',
  Packs: 'package',
  Wallet: 'credit-card',
  Rewards: 'gift',
  Account: 'user',
};

/** Replaces the default bar, whose fixed label height clips Burmese. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
      <MiniPlayer />
      <Row gap={null} role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
        {state.routes.map(({ name }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={ICON_BY_TAB[name]} size={22} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm,
  },
  label: { fontSize: 11 },
});
