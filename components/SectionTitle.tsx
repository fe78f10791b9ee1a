import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSize, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionTitleProps {
  title: string;
  action?: TextLinkProps;
}

/** Goes between siblings that are `spacingScale.md` apart, as the children of a screen are. */
export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row extends over the gaps around it to give the action a full touch target.
  row: {
    minHeight: controlSize.touchTarget,
    marginTop: -spacingScale.sm,
    marginBottom: -spacingScale.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
  },
  title: { flex: 1 },
});
