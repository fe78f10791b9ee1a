import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cornerRadius, spacingScale } from '@/theme';

import { ListGroup } from './ListGroup';
import { LoadingPlaceholder } from './LoadingPlaceholder';

interface ListPlaceholderProps {
  rowCount?: number;
  /** `circle` stands for a `MemberPhoto` and `tile` for an `IconTile`. */
  leadingShape?: 'tile' | 'circle';
}

/** The loading state of a `ListGroup` of `ListItem` rows. */
export function ListPlaceholder({
  rowCount = 3,
  leadingShape = 'tile',
}: ListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const leadingRadius = leadingShape === 'tile' ? cornerRadius.tile : cornerRadius.full;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <LoadingPlaceholder width={40} height={40} borderRadius={leadingRadius} />
            <View style={styles.text}>
              <LoadingPlaceholder width={index % 2 === 0 ? '60%' : '48%'} height={13} />
              <LoadingPlaceholder width="36%" height={11} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1, justifyContent: 'center', gap: spacingScale.sm },
});
