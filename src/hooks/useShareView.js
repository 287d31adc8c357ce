import { useEffect, useRef, useState } from 'react';
import { showToast } from '../components/ui';
import { useFormat } from './useFormat';
import { nativeModules } from '../lib/nativeModules';

const LAYOUT_DELAY_MS = 150;

/** Shares a picture of the view under `viewRef`, after that has rendered with `isSharing` set. */
export function useShareView() {
  const { t } = useFormat();
  const viewRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => {
    if (!isSharing) return undefined;
    const timeout = setTimeout(async () => {
      await nativeModules.shareViewAsImage(viewRef).catch(() => showToast(t('common.shareFailed')));
      setIsSharing(false);
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isSharing, t]);

  return { viewRef, isSharing, share: () => setIsSharing(true) };
}
