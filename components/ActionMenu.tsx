import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { controlSize, palette, type Tone } from '@/theme';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListItem } from './ListItem';

export interface MenuAction {
  label: string;
  icon: IconName;
  /** `danger` marks a destructive action. */
  tone?: Tone;
  onSelect: () => void;
}

interface ActionMenuProps {
  /** The button's accessibility label. */
  label: string;
  /** The sheet's heading: what the actions apply to. */
  title: string;
  actions: MenuAction[];
  /** `secondary` in a title bar, `plain` in a row. */
  variant?: 'secondary' | 'plain';
  /** Replaces the button with a spinner while an action is running. */
  isPending?: boolean;
}

export type MenuActions = Pick<ActionMenuProps, 'actions' | 'isPending'>;

type MenuState = { phase: 'closed' | 'open' } | { phase: 'closing'; selectedAction?: MenuAction };

/**
 * A "…" button that opens a sheet of actions. iOS cannot present a modal while another is closing,
 * so `onSelect` is called after the sheet is hidden, and may open a dialog, a sheet or a screen.
 */
export function ActionMenu({
  label,
  title,
  actions,
  variant,
  isPending,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<MenuState>({ phase: 'closed' });

  function handleOpen(): void {
    Keyboard.dismiss();
    setState({ phase: 'open' });
  }

  function handleHidden(): void {
    setState({ phase: 'closed' });
    if (state.phase === 'closing') state.selectedAction?.onSelect();
  }

  return (
    <>
      {isPending ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon="dots-horizontal" label={label} variant={variant} onPress={handleOpen} />
      )}
      {state.phase !== 'closed' && (
        <BottomSheet
          title={title}
          isVisible={state.phase === 'open'}
          onClose={() => setState({ phase: 'closing' })}
          onHidden={handleHidden}
        >
          {actions.map((action) => (
            <ListItem
              key={action.label}
              title={action.label}
              titleColor={action.tone === 'danger' ? 'danger' : 'textPrimary'}
              leading={<IconTile icon={action.icon} tone={action.tone ?? 'neutral'} />}
              isPadded={false}
              onPress={() => setState({ phase: 'closing', selectedAction: action })}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: controlSize.touchTarget, height: controlSize.touchTarget },
});
