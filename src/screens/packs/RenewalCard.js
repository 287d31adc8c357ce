import { Button, Card, Column, DetailRows, Divider, Notice, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { PackTile } from './PackTile';

function ActiveRenewal({ renewal: { pack, renewsAt }, onCancel }) {
  const { t, localize, formatDateTime, formatMoney } = useFormat();
  const rows = [
    { label: t('packs.renewals.nextCharge'), value: formatDateTime(renewsAt) },
    { label: t('packs.price'), value: formatMoney(pack.priceMMK) },
  ];
  return (
    <>
      <Divider />
      <DetailRows rows={rows} />
      <Button
        isCompact
        variant="outline"
        label={t('packs.renewals.stop')}
        spokenLabel={t('packs.renewals.stopLabel', { name: localize(pack) })}
        onPress={onCancel}
      />
    </>
  );
}

function SkippedRenewal({ renewal: { renewsAt, skipReason }, onCancel }) {
  const { t, formatShortDate } = useFormat();
  const { openScreen } = useOpenScreen();
  const message = t('packs.renewals.skipped', {
    date: formatShortDate(renewsAt),
    reason: t(`packs.renewals.skipReasons.${skipReason}`),
  });
  return (
    <>
      <Notice tone="warning" message={message} />
      <Row canWrap>
        <Button
          isCompact
          variant="outline"
          label={t('common.remove')}
          onPress={onCancel}
          style={{ flexGrow: 1 }}
        />
        <Button
          isCompact
          label={t('packs.browse')}
          onPress={() => openScreen('Packs')}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
}

export function RenewalCard({ renewal, onCancel }) {
  const { t, localize, formatContents } = useFormat();
  const { pack, skipReason } = renewal;
  const Status = skipReason ? SkippedRenewal : ActiveRenewal;
  return (
    <Card>
      <Row gap="md">
        <PackTile pack={pack} />
        <Column isFlexible>
          <Text variant="rowTitle">{localize(pack)}</Text>
          <Text variant="secondary">{formatContents(pack)}</Text>
          <Text variant="secondary" tone={skipReason ? 'secondary' : 'success'}>
            {skipReason
              ? t('packs.renewals.off')
              : t('packs.renewsEvery', { count: pack.validityDays })}
          </Text>
        </Column>
      </Row>
      <Status renewal={renewal} onCancel={onCancel} />
    </Card>
  );
}
