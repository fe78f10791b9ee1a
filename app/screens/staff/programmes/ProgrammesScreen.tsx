import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailureView } from '@/app/screens/shared/LoadFailureView';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { IconButton } from '@/components/IconButton';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useProgrammeList } from '@/hooks/programmes/useProgrammeList';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

import { ProgrammeListHeader } from './ProgrammeListHeader';
import { ProgrammeListItem } from './ProgrammeListItem';
import { ProgrammesEmptyView } from './ProgrammesEmptyView';

export function ProgrammesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { centre } = useSession();
  const [isActive, setIsActive] = useState(true);
  const { rows, isLoading, hasNextPage, error, loadNextPage, retryQuery } =
    useProgrammeList(isActive);

  function handleCreate(): void {
    navigation.navigate('ProgrammeMemberPicker', {});
  }

  function renderEmptyList(): ReactElement {
    if (isLoading) return <ListPlaceholder rowCount={5} leadingShape="circle" />;
    if (error !== null) return <LoadFailureView error={error} onRetry={() => void retryQuery()} />;
    return <ProgrammesEmptyView isActive={isActive} onCreate={handleCreate} />;
  }

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar
            title={t('navigation.programmes')}
            overline={centre.name}
            actions={
              <IconButton
                icon="plus"
                variant="primary"
                label={t('programmes.new')}
                onPress={handleCreate}
              />
            }
          />
          {rows.length > 0 && <QueryErrorBanner error={error} onRetry={() => void retryQuery()} />}
        </>
      }
      testID="programme-list"
      data={rows}
      keyExtractor={({ programme }) => programme.id}
      renderItem={({ item, index }) => (
        <ListGroupCell index={index} rowCount={rows.length}>
          <ProgrammeListItem {...item} />
        </ListGroupCell>
      )}
      onRefresh={retryQuery}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={<ProgrammeListHeader isActive={isActive} onChange={setIsActive} />}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        hasNextPage && !isLoading && error === null ? (
          <View style={styles.nextPage}>
            <ListPlaceholder rowCount={1} leadingShape="circle" />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  nextPage: { marginTop: spacingScale.md },
});
