import { Avatar } from '../../components/Avatar';
import {
  Amount,
  Badge,
  Button,
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { ALLOWANCES } from '../home/allowances';
import { RefillButton } from './RefillButton';
import { useOpenScreenForNumber } from './useOpenScreenForNumber';

const ALERT_APPEARANCES = {
  balanceExpired: { icon: 'alert-circle', tone: 'danger', remedy: 'refill' },
  lowBalance: { icon: 'alert-triangle', tone: 'warning', remedy: 'refill' },
  balanceExpiring: { icon: 'clock', tone: 'warning', remedy: 'refill' },
  lowData: { icon: 'alert-triangle', tone: 'warning', remedy: 'pack' },
  dataExpiring: { icon: 'clock', tone: 'warning', remedy: 'pack' },
};

function AllowanceMeter({ allowance: { field, tone, splitAmount }, balance }) {
  const { t } = useFormat();
  const { value, unit } = splitAmount(balance[field], t);
  const { initialAmount } = balance.allowances[field];
  return (
    <Column isFlexible gap="xs" justify="space-between">
      <Text variant="secondary">{t(`common.allowances.${field}`)}</Text>
      <Row gap="xs" align="baseline" canWrap>
        <Text variant="rowTitle">{value}</Text>
        <Text variant="caption" tone="secondary">
          {unit}
        </Text>
      </Row>
      <ProgressBar
        fraction={initialAmount && balance[field] / initialAmount}
        tone={tone}
        height={6}
      />
    </Column>
  );
}

function AlertBadges({ alerts, balance }) {
  const { t, formatTimeLeft } = useFormat();
  const timeLeft = formatTimeLeft(balance.allowances.dataMB.expiresAt);
  return (
    <Row gap="xs" canWrap style={{ flexShrink: 1 }}>
      {alerts.map((alert) => {
        const { icon, tone } = ALERT_APPEARANCES[alert];
        return (
          <Badge
            key={alert}
            icon={icon}
            tone={tone}
            label={t(`family.alerts.${alert}`, { timeLeft })}
          />
        );
      })}
    </Row>
  );
}

/** One number's balances. The button that answers its most urgent alert is the filled one. */
export function MemberCard({ member, refillMMK, payment }) {
  const { t, formatMsisdn } = useFormat();
  const { msisdn, nickname, balance, alerts } = member;
  const openScreenForNumber = useOpenScreenForNumber(msisdn);
  const name = nickname ?? t('family.myNumber');
  const getVariant = (remedy) =>
    ALERT_APPEARANCES[alerts[0]]?.remedy === remedy ? 'primary' : 'outline';
  return (
    <Card>
      <Touchable onPress={() => openScreenForNumber('Home')}>
        <Row gap="md">
          <Avatar name={nickname} msisdn={msisdn} isOwn={nickname === null} />
          <Column isFlexible>
            <Text variant="rowTitle">{name}</Text>
            <Text variant="secondary">{formatMsisdn(msisdn)}</Text>
          </Column>
          <Icon name="chevron-right" size={18} tone="secondary" />
        </Row>
      </Touchable>
      <Row justify="space-between" canWrap>
        <Amount value={balance.mainMMK} variant="title" />
        {alerts.length > 0 && <AlertBadges alerts={alerts} balance={balance} />}
      </Row>
      <Row gap="md" align="stretch">
        {ALLOWANCES.map((allowance) => (
          <AllowanceMeter key={allowance.field} allowance={allowance} balance={balance} />
        ))}
      </Row>
      <Row canWrap>
        <RefillButton
          msisdn={msisdn}
          name={name}
          amountMMK={refillMMK}
          payment={payment}
          variant={getVariant('refill')}
          style={{ flexGrow: 1 }}
        />
        <Button
          isCompact
          variant={getVariant('pack')}
          label={t('family.buyPack')}
          spokenLabel={`${t('family.buyPack')}: ${name}`}
          onPress={() => openScreenForNumber('Packs')}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Card>
  );
}
