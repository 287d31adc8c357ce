import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Flower } from '../../components/Flower';
import {
  Amount,
  Button,
  Card,
  DetailRows,
  EmptyState,
  Icon,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { fetchOffer } from '../../lib/api/packsClient';
import { brand, radius, spacing } from '../../theme';
import { PackPurchaseSheet } from './PackPurchaseSheet';
import { usePackPurchase } from './usePackPurchase';

const UNKNOWN_OFFER_CODES = ['OFFER_NOT_FOUND', 'INVALID_REQUEST'];

/** Resolves to null if the offer has ended or the link names none. */
function findOffer(offerId) {
  return fetchOffer(offerId).catch((error) => {
    if (UNKNOWN_OFFER_CODES.includes(error.code)) return null;
    throw error;
  });
}

function OfferHero({ offer: { pack, priceMMK, expiresAt } }) {
  const { formatContents, formatMoney, formatTimeLeft } = useFormat();
  return (
    <LinearGradient
      colors={[brand.amber, brand.orange]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0.9 }}
      style={styles.hero}
    >
      <Flower size={190} color={brand.white} opacity={0.2} style={styles.watermark} />
      <Row gap="xs" style={styles.timePill}>
        <Icon name="clock" size={13} color={brand.gold} />
        <Text variant="caption" color={brand.gold}>
          {formatTimeLeft(expiresAt)}
        </Text>
      </Row>
      <Text variant="title" color={brand.ink}>
        {formatContents(pack)}
      </Text>
      <Amount value={priceMMK} color={brand.ink} />
      <Text color={brand.ink} style={styles.regularPrice}>
        {formatMoney(pack.priceMMK)}
      </Text>
    </LinearGradient>
  );
}

function OfferDetails({ offer, msisdn }) {
  const { t, localize, formatDate, formatDays, formatMoney, formatMsisdn } = useFormat();
  const { pack, priceMMK, expiresAt } = offer;
  const rows = [
    { label: t('packs.pack'), value: localize(pack) },
    { label: t('packs.validity'), value: formatDays(pack.validityDays) },
    {
      label: t('packs.offers.youSave'),
      value: formatMoney(pack.priceMMK - priceMMK),
      tone: 'success',
    },
    // An offer ends at midnight, which already belongs to the next day.
    { label: t('packs.offers.lastDay'), value: formatDate(Date.parse(expiresAt) - 1) },
  ];
  return (
    <>
      <OfferHero offer={offer} />
      <Card>
        <DetailRows rows={rows} />
      </Card>
      <Notice message={t('packs.offers.terms', { number: formatMsisdn(msisdn) })} />
    </>
  );
}

export function OfferScreen({ route }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const { ownMsisdn } = useActiveNumber();
  const { offerId } = route.params;
  const query = useQuery({ queryKey: ['offer', { offerId }], queryFn: () => findOffer(offerId) });
  const purchase = usePackPurchase({ msisdn: ownMsisdn });
  const offer = query.data;

  const footer = offer && (
    <Button label={t('packs.offers.buy')} onPress={() => purchase.buyPack(offer.pack, offer)} />
  );
  return (
    <Screen title={t('packs.yourOffer')} footer={footer}>
      <QueryView query={query} skeletonHeights={[190, 150]}>
        {() =>
          offer ? (
            <OfferDetails offer={offer} msisdn={ownMsisdn} />
          ) : (
            <EmptyState
              icon="tag"
              title={t('packs.offers.endedTitle')}
              message={t('packs.offers.endedMessage')}
              action={{ label: t('packs.browse'), onPress: () => openScreen('Packs') }}
            />
          )
        }
      </QueryView>
      <PackPurchaseSheet purchase={purchase} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -16, right: -34 },
  timePill: {
    alignSelf: 'flex-start',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brand.ink,
  },
  regularPrice: { textDecorationLine: 'line-through' },
});
