import { View } from 'react-native';
import { Glow } from '../../components/games/Artwork';
import { GameScreen } from '../../components/games/GameScreen';
import { PopIn } from '../../components/games/Motion';
import {
  Column,
  ErrorNotice,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useWheel } from '../../hooks/useGames';
import { parseMyanmarDate } from '../../lib/contract';
import { PrizeWheel, getPrizeIcon } from './PrizeWheel';
import { SpinButton } from './SpinButton';
import { useSpin } from './useSpin';
import { listSegments } from './wheelGeometry';

const BACKDROP = (
  <View style={{ height: 620 }}>
    <Glow color="#9A3412" y={0.4} radius={0.6} opacity={0.8} />
  </View>
);

function describeSpin({ result, isSpinning }, canSpin, { t, formatContents, formatDateTime }) {
  if (isSpinning) return [t('wheel.spinningTitle'), t('wheel.invitation')];
  if (!result) return [t(canSpin ? 'wheel.ready' : 'wheel.used'), t('wheel.invitation')];
  if (!result.prizeExpiresAt) return [t('wheel.lostTitle'), t('wheel.lostMessage')];
  return [
    t('rewards.youWon', { prize: formatContents(result.prize) }),
    t('wheel.wonMessage', { time: formatDateTime(result.prizeExpiresAt) }),
  ];
}

function SpinMessage({ spin, canSpin }) {
  const [title, message] = describeSpin(spin, canSpin, useFormat());
  return (
    <Column gap="xs" aria-live="polite">
      <PopIn key={title}>
        <Text variant="title" align="center" tone={spin.result?.prizeExpiresAt ? 'gold' : 'text'}>
          {title}
        </Text>
      </PopIn>
      <Text align="center">{message}</Text>
    </Column>
  );
}

function PrizeRow({ prize, value, hasValidity = false }) {
  const { t, formatContents } = useFormat();
  const contents = formatContents(prize);
  return (
    <ListRow
      icon={getPrizeIcon(prize)}
      tone={contents ? 'primary' : 'secondary'}
      title={contents || t('wheel.noPrize')}
      subtitle={hasValidity && contents && t('wheel.validity', { count: prize.validityDays })}
      trailing={<Text variant="strong">{value}</Text>}
    />
  );
}

function PastSpins({ spins }) {
  const { t, formatDay } = useFormat();
  return (
    <Section title={t('wheel.history')}>
      <ListGroup>
        {spins.map(({ id, date, prize }) => (
          <PrizeRow key={id} prize={prize} value={formatDay(parseMyanmarDate(date))} />
        ))}
        {spins.length === 0 && (
          <ListRow icon="gift" title={t('wheel.noSpins')} subtitle={t('wheel.noSpinsMessage')} />
        )}
      </ListGroup>
    </Section>
  );
}

export function WheelScreen() {
  const { t } = useFormat();
  const query = useWheel();
  const segments = listSegments(query.data?.odds ?? []);
  const todaysPrize = query.data?.canSpin ? undefined : query.data?.spins[0]?.prize;
  const spin = useSpin(segments, todaysPrize);
  const footer = query.data && (
    <>
      <ErrorNotice error={spin.error} />
      <SpinButton nextSpinAt={query.data.nextSpinAt} spin={spin} />
    </>
  );
  return (
    <GameScreen
      title={t('wheel.title')}
      backdrop={BACKDROP}
      footer={footer}
      hasConfetti={Boolean(spin.result?.prizeExpiresAt)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[340, 60, 220]}>
        {({ canSpin, odds, spins }) => (
          <>
            <PrizeWheel segments={segments} angle={spin.angle} />
            <SpinMessage spin={spin} canSpin={canSpin} />
            <Section title={t('wheel.odds')}>
              <ListGroup>
                {odds.map(({ prize, oddsPercent }) => (
                  <PrizeRow key={prize.id} prize={prize} value={`${oddsPercent}%`} hasValidity />
                ))}
              </ListGroup>
              <Text variant="secondary">{t('wheel.oddsNote')}</Text>
            </Section>
            <PastSpins spins={spins.filter(({ id }) => id !== spin.hiddenSpinId)} />
          </>
        )}
      </QueryView>
    </GameScreen>
  );
}
