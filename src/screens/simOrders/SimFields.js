import { useNavigation } from '@react-navigation/native';
import { RadioGroup, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useNumberHolds } from '../../hooks/useNumberHolds';

const ICON_BY_SIM_TYPE = { standard: 'smartphone', dataOnly: 'wifi' };

export function SimTypeField({ value, onChange }) {
  const { t } = useFormat();
  const options = Object.entries(ICON_BY_SIM_TYPE).map(([simType, icon]) => ({
    value: simType,
    icon,
    label: t(`simOrders.types.${simType}`),
    subtitle: t(`simOrders.typeDescriptions.${simType}`),
  }));
  return (
    <Section title={t('simOrders.simType')}>
      <RadioGroup
        label={t('simOrders.simType')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

/**
 * `value` is a held number, or null for any number. A chosen number stays listed after its hold has
 * ended, so that the order never silently gets another one.
 */
export function SimNumberField({ value, onChange }) {
  const { t, formatMsisdn, formatTimeLeft } = useFormat();
  const navigation = useNavigation();
  const holds = useNumberHolds();
  const hasHoldEnded = value !== null && !holds.some((hold) => hold.msisdn === value);
  const buildOption = (msisdn, subtitle) => ({
    value: msisdn,
    icon: 'bookmark',
    label: formatMsisdn(msisdn),
    subtitle,
  });
  const options = [
    ...holds.map((hold) => buildOption(hold.msisdn, formatTimeLeft(hold.expiresAt))),
    ...(hasHoldEnded ? [{ ...buildOption(value, t('simOrders.holdEnded')), tone: 'danger' }] : []),
    {
      value: null,
      icon: 'shuffle',
      label: t('simOrders.anyNumber'),
      subtitle: t('simOrders.anyNumberDescription'),
    },
  ];
  return (
    <Section
      title={t('simOrders.number')}
      action={{ label: t('numbers.title'), onPress: () => navigation.push('NumberSearch') }}
    >
      <RadioGroup
        label={t('simOrders.number')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
