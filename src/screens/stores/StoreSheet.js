import { Linking } from 'react-native';
import {
  Badge,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  showToast,
} from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { describeOpeningStatus, formatDistance, formatHours } from './storeTexts';

function describeOpenDays({ closedDays }, t) {
  if (closedDays.length === 0) return t('stores.everyDay');
  const days = closedDays.map((day) => t(`stores.weekdays.${day}`));
  return t('stores.closedOn', { days: days.join(t('stores.listSeparator')) });
}

/** Without `onShowOnMap`, the sheet does not offer the map. */
export function StoreSheet({ store, now, onShowOnMap, onClose }) {
  const format = useFormat();
  const { t, localize } = format;
  const copyText = useCopyText();
  const address = localize(store, 'address');
  const callStore = () =>
    Linking.openURL(`tel:${store.phone}`).catch(() => showToast(t('dial.unavailable')));

  return (
    <Sheet title={localize(store)} onClose={onClose}>
      <Row canWrap>
        <Badge icon="clock" {...describeOpeningStatus(store, now, format)} />
        {store.distanceKm !== undefined && (
          <Badge icon="navigation" label={formatDistance(store.distanceKm, format)} />
        )}
      </Row>
      <ListGroup>
        <ListRow
          icon="map-pin"
          title={address}
          trailing={
            <IconButton
              icon="copy"
              size={18}
              label={t('stores.copyAddress')}
              onPress={() => copyText(address)}
            />
          }
        />
        <ListRow
          icon="clock"
          title={formatHours(store, format)}
          subtitle={describeOpenDays(store, t)}
        />
      </ListGroup>
      {Boolean(store.phone) && (
        <Button icon="phone" label={t('stores.call', { phone: store.phone })} onPress={callStore} />
      )}
      {onShowOnMap && (
        <Button variant="outline" icon="map" label={t('stores.showOnMap')} onPress={onShowOnMap} />
      )}
    </Sheet>
  );
}
