import { Row } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { Gem } from './Gem';

/** The campaign's gems, with those not yet found as outlines. */
export function GemRow({ hunt: { levels, gemsFound } }) {
  const { t } = useFormat();
  return (
    <Row
      gap={null}
      justify="space-between"
      accessible
      role="img"
      aria-label={t('gemHunt.progress', { gemsFound, total: levels.length })}
    >
      {levels.map(({ level, gem }) => (
        <Gem key={gem} gem={gem} size={33} isMissing={level > gemsFound} />
      ))}
    </Row>
  );
}
