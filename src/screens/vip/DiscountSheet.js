import { Column, IconBadge, Row, Sheet, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { CATEGORY_APPEARANCES } from './appearances';

/** A sheet that names the partner and the discount of a reward or a claim. */
export function DiscountSheet({ discount, children, ...sheetProps }) {
  const { t, localize } = useFormat();
  return (
    <Sheet title={localize(discount, 'partnerName')} {...sheetProps}>
      <Row gap="md">
        <IconBadge {...CATEGORY_APPEARANCES[discount.category]} size={56} />
        <Column isFlexible>
          <Text variant="title">{t('vip.discount', { percent: discount.discountPercent })}</Text>
          <Text tone="secondary">{localize(discount, 'description')}</Text>
        </Column>
      </Row>
      {children}
    </Sheet>
  );
}
