import { useState } from 'react';
import {
  ChipGroup,
  EmptyState,
  GroupedRow,
  QueryList,
  Screen,
  Section,
  SegmentedTabs,
  TextField,
  getQueryItems,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useNumberHolds } from '../../hooks/useNumberHolds';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { searchNumbers } from '../../lib/api/numbersClient';
import { NUMBER_MATCH_TYPES, normalizeNumberPattern } from '../../lib/contract';
import { HoldCard } from './HoldCard';
import { NumberRow } from './NumberRow';
import { NumberSheet } from './NumberSheet';

const POPULAR_PATTERNS = ['8888', '9999', '7777', '168', '1234', '0000'];
const MAX_PATTERN_LENGTH = 24;

export function NumberSearchScreen() {
  const { t } = useFormat();
  const holds = useNumberHolds();
  const [matchType, setMatchType] = useState('ending');
  const [patternText, setPatternText] = useState('');
  const [selectedMsisdn, setSelectedMsisdn] = useState(null);
  const typedPattern = useDebouncedValue(patternText);
  const search = { matchType, pattern: normalizeNumberPattern(matchType, typedPattern) };
  const query = usePagedQuery({
    queryKey: ['numbers', search],
    fetchPage: (cursor) => searchNumbers({ matchType, pattern: typedPattern, cursor }),
  });
  const numbers = getQueryItems(query);

  const header = (
    <>
      {holds.length > 0 && (
        <Section title={t('numbers.heldTitle')}>
          {holds.map((hold) => (
            <HoldCard
              key={hold.msisdn}
              hold={hold}
              onPress={() => setSelectedMsisdn(hold.msisdn)}
            />
          ))}
        </Section>
      )}
      <SegmentedTabs
        options={NUMBER_MATCH_TYPES.map((value) => ({
          value,
          label: t(`numbers.matchTypes.${value}`),
        }))}
        value={matchType}
        onChange={setMatchType}
      />
      <TextField
        label={t('numbers.digits')}
        isLabelHidden
        icon="search"
        placeholder={t('numbers.digits')}
        inputMode="numeric"
        maxLength={MAX_PATTERN_LENGTH}
        value={patternText}
        onChangeText={setPatternText}
        error={/\D/.test(search.pattern) && t('numbers.digitsOnly')}
      />
      {matchType !== 'beginning' && (
        <ChipGroup
          label={t('numbers.popular')}
          options={POPULAR_PATTERNS.map((value) => ({ value, label: value }))}
          value={patternText}
          onChange={setPatternText}
        />
      )}
      {numbers.length > 0 && <Section title={t('numbers.available')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="hash"
      title={t('numbers.emptyTitle')}
      message={t('numbers.emptyMessage')}
      action={{ label: t('numbers.showAll'), onPress: () => setPatternText('') }}
    />
  );

  return (
    <Screen title={t('numbers.title')} isScrollable={false}>
      <QueryList
        query={query}
        header={header}
        empty={emptyState}
        skeletonHeights={[58, 58, 58, 58, 58]}
        keyboardDismissMode="on-drag"
        keyExtractor={(item) => item.msisdn}
        renderItem={({ item: { msisdn }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === numbers.length - 1}>
            <NumberRow msisdn={msisdn} search={search} onPress={() => setSelectedMsisdn(msisdn)} />
          </GroupedRow>
        )}
      />
      {selectedMsisdn && (
        <NumberSheet
          msisdn={selectedMsisdn}
          hold={holds.find((hold) => hold.msisdn === selectedMsisdn)}
          onClose={() => setSelectedMsisdn(null)}
        />
      )}
    </Screen>
  );
}
