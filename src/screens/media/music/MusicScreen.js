import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  IconButton,
  Screen,
  SegmentedTabs,
  TextField,
} from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { ALL_CATEGORIES, useMediaCatalog } from '../useMediaCatalog';
import { NowPlayingBar } from './NowPlayingBar';
import { TrackList } from './TrackList';

const MAX_SEARCH_LENGTH = 100;

export function MusicScreen() {
  const { t } = useFormat();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { query, categoryTabs } = useMediaCatalog('track', search);
  const isFiltered = search !== '' || categoryTabs.value !== ALL_CATEGORIES;

  function clearFilters() {
    setSearchText('');
    categoryTabs.onChange(ALL_CATEGORIES);
  }

  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('media.noMatchTitle')}
      message={t('media.noMatchMessage')}
      action={{ label: t('media.showAllMusic'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="music"
      title={t('media.noMusicTitle')}
      message={t('media.checkBackMessage')}
      action={{ label: t('media.refresh'), onPress: query.refetch }}
    />
  );

  return (
    <Screen title={t('media.music')} isScrollable={false}>
      <Column gap="md" style={styles.filters}>
        <TextField
          label={t('media.searchLabel')}
          isLabelHidden
          icon="search"
          placeholder={t('media.searchLabel')}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          returnKeyType="search"
          onChangeText={setSearchText}
          trailing={
            searchText !== '' && (
              <IconButton
                icon="x"
                tone="secondary"
                label={t('media.clearSearch')}
                onPress={() => setSearchText('')}
              />
            )
          }
        />
        <SegmentedTabs {...categoryTabs} />
      </Column>
      <TrackList query={query} hasNewReleases={!isFiltered} empty={empty} />
      <NowPlayingBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
