import { ActivityIndicator } from 'react-native';
import { Icon, Touchable } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { brand, radius } from '../../../theme';
import { TransportIcon } from '../TransportIcon';
import { pauseMusic, resumeMusic } from './musicPlayer';
import { useMusicStore } from './musicStore';

const ICON_SIZE_RATIO = 0.44;

const ACTIONS = {
  retry: { IconSet: Icon, icon: 'refresh-cw', labelKey: 'common.retry', onPress: resumeMusic },
  play: { IconSet: TransportIcon, icon: 'play', labelKey: 'media.play', onPress: resumeMusic },
  pause: { IconSet: TransportIcon, icon: 'pause', labelKey: 'media.pause', onPress: pauseMusic },
};

function selectAction({ status, isPaused }) {
  if (status === 'error') return ACTIONS.retry;
  return isPaused ? ACTIONS.play : ACTIONS.pause;
}

export function PlayButton({ size }) {
  const { t } = useFormat();
  const action = useMusicStore(selectAction);
  const isBuffering = useMusicStore(({ status, isPaused }) => status === 'loading' && !isPaused);
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brand.orange,
  };
  return (
    <Touchable
      label={t(action.labelKey)}
      aria-busy={isBuffering}
      onPress={action.onPress}
      style={style}
    >
      {isBuffering ? (
        <ActivityIndicator color={brand.ink} aria-hidden />
      ) : (
        <action.IconSet
          name={action.icon}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color={brand.ink}
        />
      )}
    </Touchable>
  );
}
