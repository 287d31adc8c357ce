import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import {
  Column,
  Divider,
  EmptyState,
  Icon,
  ListRow,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { matchesSearchQuery } from '../../lib/contract';
import { radius, spacing, useTheme } from '../../theme';

function AreaSheet({ title, areas, selectedArea, onSelect, onClose }) {
  const { t, language, localize } = useFormat();
  const [searchText, setSearchText] = useState('');
  const matchingAreas = areas.filter(({ name, nameMy }) =>
    matchesSearchQuery(searchText, [name, nameMy]),
  );
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <TextField
        label={t('common.search')}
        isLabelHidden
        icon="search"
        placeholder={t('simOrders.searchAreas')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matchingAreas}
        keyExtractor={(area) => area.code}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="map-pin"
            title={t('simOrders.noAreaTitle')}
            message={t('simOrders.noAreaMessage')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={localize(item)}
            subtitle={language === 'my' ? item.name : item.nameMy}
            trailing={item.code === selectedArea?.code && <Icon name="check" tone="primary" />}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}

/** A field that picks one of `areas` in a sheet, which searches their names in both languages. */
export function AreaPicker({ label, placeholder, areas, value, error, onChange }) {
  const { localize } = useFormat();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? localize(value) : placeholder;
  const borderColor = error ? colors.danger : colors.outline;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectArea(area) {
    setIsOpen(false);
    onChange(area);
  }

  return (
    <Column gap="xs">
      <Text variant="strong" tone="secondary">
        {label}
      </Text>
      <Touchable
        label={`${label}: ${text}`}
        isDisabled={areas.length === 0}
        onPress={openSheet}
        style={[styles.field, { backgroundColor: colors.card, borderColor }]}
      >
        <Text variant={value ? 'rowTitle' : 'body'} tone={value ? 'text' : 'secondary'}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} tone="secondary" />
      </Touchable>
      {Boolean(error) && (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {isOpen && (
        <AreaSheet
          title={label}
          areas={areas}
          selectedArea={value}
          onSelect={selectArea}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
