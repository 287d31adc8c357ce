import { useState } from 'react';
import { useActiveNumber } from '../hooks/useActiveNumber';
import { useAppConfig } from '../hooks/useAppConfig';
import { useFormat } from '../hooks/useFormat';
import { canDialShortCodes, dialOrCopyShortCode } from '../lib/dial';
import { VoucherPinSheet } from './VoucherPinField';
import { Button, ListGroup, ListRow, Notice, Section, showToast } from './ui';

const ICON_BY_ACTION = { balance: 'phone', topup: 'hash', loan: 'life-buoy' };

/** The short codes that work without internet. `voucherPin` spares typing a card PIN again. */
export function DialActions({ actions = Object.keys(ICON_BY_ACTION), voucherPin }) {
  const { t, formatMsisdn } = useFormat();
  const { isOwn, msisdn } = useActiveNumber();
  const shortCodes = useAppConfig().data?.shortCodes;
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  if (!shortCodes) return null;

  const verb = t(canDialShortCodes() ? 'dial.dial' : 'common.copy');

  async function dial(action, pin = voucherPin) {
    setIsAskingForPin(action === 'topup' && !pin);
    if (action === 'topup' && !pin) return;
    try {
      await dialOrCopyShortCode(shortCodes[action].replace('{pin}', pin));
      if (!canDialShortCodes()) showToast(t('dial.copied'));
    } catch {
      showToast(t('dial.unavailable'));
    }
  }

  return (
    <Section title={t('dial.title')}>
      {!isOwn && <Notice message={t('dial.appliesToSim', { number: formatMsisdn(msisdn) })} />}
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action}
            icon={ICON_BY_ACTION[action]}
            title={t(`dial.${action}`)}
            subtitle={shortCodes[action].replace('{pin}', 'PIN')}
            trailing={
              <Button
                variant="outline"
                isCompact
                label={verb}
                spokenLabel={`${verb}: ${t(`dial.${action}`)}`}
                onPress={() => dial(action)}
              />
            }
          />
        ))}
      </ListGroup>
      {isAskingForPin && (
        <VoucherPinSheet
          submitLabel={verb}
          onSubmit={(pin) => dial('topup', pin)}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
    </Section>
  );
}
