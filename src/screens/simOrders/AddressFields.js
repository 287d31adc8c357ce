import { Column, TextField } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { AreaPicker } from './AreaPicker';

/** `address` is `{region, township, street}`, where the first two are entries of `regions`. */
export function AddressFields({ regions, address, maxStreetLength, showsErrors, onChange }) {
  const { t } = useFormat();
  const { region, township, street } = address;

  function changeRegion(nextRegion) {
    if (nextRegion.code !== region?.code) onChange({ region: nextRegion, township: null, street });
  }

  return (
    <Column gap="md">
      <AreaPicker
        label={t('simOrders.region')}
        placeholder={t('simOrders.choose')}
        areas={regions}
        value={region}
        error={showsErrors && !region && t('simOrders.regionMissing')}
        onChange={changeRegion}
      />
      <AreaPicker
        label={t('simOrders.township')}
        placeholder={t('simOrders.choose')}
        areas={region?.townships ?? []}
        value={township}
        error={showsErrors && region && !township && t('simOrders.townshipMissing')}
        onChange={(nextTownship) => onChange({ ...address, township: nextTownship })}
      />
      <TextField
        label={t('simOrders.street')}
        placeholder={t('simOrders.streetPlaceholder')}
        autoComplete="street-address"
        maxLength={maxStreetLength}
        value={street}
        error={showsErrors && street.trim() === '' && t('simOrders.streetMissing')}
        onChangeText={(nextStreet) => onChange({ ...address, street: nextStreet })}
      />
    </Column>
  );
}
