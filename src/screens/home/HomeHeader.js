import { Logo } from '../../components/Flower';
import { Column, IconButton, Row } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { toMyanmarWallClock } from '../../lib/contract';
import { NumberSwitcher } from '../family/NumberSwitcher';
import { InboxButton } from '../inbox/InboxButton';

function getGreetingKey() {
  const hour = toMyanmarWallClock(Date.now()).getUTCHours();
  if (hour < 12) return 'home.goodMorning';
  return hour < 17 ? 'home.goodAfternoon' : 'home.goodEvening';
}

/** `home` is undefined until the first load. */
export function HomeHeader({ home }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const greeting = t(getGreetingKey());
  return (
    <Row>
      <Logo />
      <Column isFlexible>
        <NumberSwitcher
          home={home}
          greeting={
            home?.userName
              ? t('home.greetingWithName', { greeting, name: home.userName })
              : greeting
          }
        />
      </Column>
      <IconButton
        isFramed
        icon="message-circle"
        label={t('home.assistant')}
        onPress={() => openScreen('Assistant')}
      />
      <InboxButton home={home} />
    </Row>
  );
}
