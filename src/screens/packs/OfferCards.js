import { Button, Card, ListRow, Section } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';
import { PackPurchaseSheet } from './PackPurchaseSheet';
import { listOpenOffers } from './packRules';
import { usePackPurchase } from './usePackPurchase';

const CARD_STYLE = { paddingVertical: 0, paddingHorizontal: spacing.md + 2 };

function OfferCard({ offer, onBuy }) {
  const { t, formatContents, formatMoney, formatTimeLeft } = useFormat();
  const { pack, priceMMK, expiresAt } = offer;
  const title = t('packs.offers.headline', {
    contents: formatContents(pack),
    price: formatMoney(priceMMK),
  });
  const subtitle = t('packs.offers.summary', {
    saving: formatMoney(pack.priceMMK - priceMMK),
    timeLeft: formatTimeLeft(expiresAt),
  });
  const buyButton = (
    <Button
      isCompact
      label={t('packs.buy')}
      spokenLabel={t('packs.offers.buyLabel', { offer: title })}
      onPress={() => onBuy(pack, offer)}
    />
  );
  return (
    <Card tone="primary" style={CARD_STYLE}>
      <ListRow icon="tag" title={title} subtitle={subtitle} trailing={buyButton} />
    </Card>
  );
}

function NoOffersCard() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <Card style={CARD_STYLE}>
      <ListRow
        icon="tag"
        title={t('packs.offers.emptyTitle')}
        subtitle={t('packs.offers.emptyAction')}
        onPress={() => openScreen('Packs')}
      />
    </Card>
  );
}

/** Home's personal offers. A linked number's offers are its holder's, so they are not shown. */
export function OfferCards({ home }) {
  const { t } = useFormat();
  const { msisdn, isOwn } = useActiveNumber();
  const purchase = usePackPurchase({ msisdn });
  if (!isOwn) return null;

  const offers = listOpenOffers(home);
  return (
    <Section title={t('packs.offers.title')}>
      {offers.length === 0 && <NoOffersCard />}
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} onBuy={purchase.buyPack} />
      ))}
      <PackPurchaseSheet purchase={purchase} />
    </Section>
  );
}
