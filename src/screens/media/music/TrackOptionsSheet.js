import { ListGroup, ListRow, Sheet, showToast } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { enqueueTrack } from './musicPlayer';

export function TrackOptionsSheet({ track, onClose }) {
  const { t, localize } = useFormat();

  function enqueueAt(position) {
    enqueueTrack(track, position);
    onClose();
    showToast(t('media.addedToQueue'));
  }

  return (
    <Sheet title={localize(track, 'title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="corner-down-right"
          title={t('media.playNext')}
          trailing={false}
          onPress={() => enqueueAt('next')}
        />
        <ListRow
          icon="list"
          title={t('media.addToQueue')}
          trailing={false}
          onPress={() => enqueueAt('last')}
        />
      </ListGroup>
    </Sheet>
  );
}
