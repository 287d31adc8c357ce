import { RuleList } from '../../components/games/RuleList';
import { Button, Section, Sheet } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { addMilliseconds } from '../../lib/contract';

const PLAY_RULE_ICONS = { dig: 'target', steps: 'move', rocks: 'slash', retry: 'refresh-cw' };
const CAMPAIGN_RULE_ICONS = { unlock: 'unlock', end: 'calendar', share: 'gift', draw: 'users' };

export function RulesSheet({ hunt, onClose }) {
  const { t, formatData, formatDate, formatNumber } = useFormat();
  const { poolMB, maxShareMB, maxWinnerCount, validityDays } = hunt.prizeRules;
  const values = {
    total: hunt.levels.length,
    lastDay: formatDate(addMilliseconds(hunt.endsAt, -1)),
    pool: formatData(poolMB),
    maxShare: formatData(maxShareMB),
    maxWinnerCount: formatNumber(maxWinnerCount),
    validityDays,
  };
  const buildRules = (icons) =>
    Object.entries(icons).map(([key, icon]) => ({ icon, text: t(`gemHunt.rules.${key}`, values) }));
  return (
    <Sheet title={t('rewards.howToPlay')} onClose={onClose}>
      <RuleList rules={buildRules(PLAY_RULE_ICONS)} />
      <Section title={t('gemHunt.campaignRules')}>
        <RuleList tone="violet" rules={buildRules(CAMPAIGN_RULE_ICONS)} />
      </Section>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
