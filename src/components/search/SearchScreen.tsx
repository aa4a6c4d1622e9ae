import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ItemCollection } from '../../domain/recordRef';
import type { RecordOf } from '../../domain/records';
import { searchRecords } from '../../domain/search/searchRecords';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { RowGroupCell } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Screen, useListContentStyle } from '../ui/Screen';
import { SectionHeader } from '../ui/Section';
import { StateView } from '../ui/StateView';
import { TextInput } from '../ui/TextInput';
import { SearchResultRow } from './SearchResultRow';

// The small collections come first, so that years of countdowns cannot bury them.
const GROUP_ORDER = ['pickups', 'places', 'reminders', 'countdowns'] as const;

interface ResultSection {
  key: ItemCollection;
  data: readonly RecordOf<ItemCollection>[];
}

function useResultSections(query: string): ResultSection[] {
  const pickups = useRecords('pickups');
  const places = useRecords('places');
  const reminders = useRecords('reminders');
  const countdowns = useRecords('countdowns');
  return useMemo(() => {
    const results = searchRecords({ pickups, places, reminders, countdowns }, query);
    return GROUP_ORDER.map((key) => ({ key, data: results[key] })).filter(({ data }) => data.length > 0);
  }, [pickups, places, reminders, countdowns, query]);
}

export function SearchScreen(): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query);
  const sections = useResultSections(searchedQuery);
  const emptyState = searchedQuery.trim() ? 'noResults' : 'start';

  return (
    <Screen title={t('search.title')}>
      <View style={styles.field}>
        <Icon name="search" color="textMuted" />
        <TextInput
          role="searchbox"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={styles.fill}
        />
        {query !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('search.clear')}
            onPress={() => setQuery('')}
          />
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SectionList
          sections={sections}
          keyExtractor={({ id }) => id}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
          renderSectionHeader={({ section }) => (
            <View style={styles.sectionHeader}>
              <SectionHeader title={t(`search.groups.${section.key}`)} />
            </View>
          )}
          renderItem={({ item, index, section }) => (
            <RowGroupCell isFirst={index === 0} isLast={index === section.data.length - 1}>
              <SearchResultRow record={item} />
            </RowGroupCell>
          )}
          ListEmptyComponent={
            <StateView
              icon="search"
              title={t(`search.${emptyState}.title`)}
              body={t(`search.${emptyState}.body`)}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.xs,
    paddingVertical: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  sectionHeader: { paddingTop: SPACING.sm },
}));
