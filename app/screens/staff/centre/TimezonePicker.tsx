import {
  formatTimezone,
  getTimezoneCity,
  searchTimezones,
} from '@varco/domain/accounts/timezoneSearch';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListItem } from '@/components/ListItem';
import { SearchField } from '@/components/SearchField';
import { StatusChip } from '@/components/StatusChip';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';
import { spacingScale } from '@/theme';

interface TimezonePickerProps {
  value: string;
  onSelect: (timezone: string) => void;
}

export function TimezonePicker({ value, onSelect }: TimezonePickerProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScreenScrollProps({ hasFooter: false });
  const [searchText, setSearchText] = useState('');
  // A selection must not reorder the rows while the sheet is closing.
  const [initialValue] = useState(value);
  const timezones = searchTimezones(searchText, initialValue);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('centre.timezone.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        key={searchText}
        {...scrollProps}
        keyboardDismissMode="on-drag"
        data={timezones}
        keyExtractor={(timezone) => timezone}
        renderItem={({ item: timezone, index }) => (
          <ListGroupCell index={index} rowCount={timezones.length}>
            <ListItem
              title={getTimezoneCity(timezone)}
              subtitle={formatTimezone(timezone)}
              trailing={
                timezone === value && (
                  <StatusChip tone="accent" icon="check" label={t('centre.timezone.selected')} />
                )
              }
              onPress={() => onSelect(timezone)}
            />
          </ListGroupCell>
        )}
        ListEmptyComponent={
          <EmptyView
            icon="earth-off"
            tone="neutral"
            title={t('centre.timezone.emptyTitle')}
            message={t('centre.timezone.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.md },
});
