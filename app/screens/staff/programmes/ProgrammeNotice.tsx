import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { ProgrammeEditorState } from '@/hooks/programmes/useProgrammeEditor';
import type { LiveQuery } from '@/hooks/useLiveQuery';
import { spacingScale } from '@/theme';

interface ProgrammeNoticeProps {
  editor: ProgrammeEditorState;
  library: LiveQuery<unknown>;
}

/** Shows only the most important notice, to leave room for the exercises. */
export function ProgrammeNotice({ editor, library }: ProgrammeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, replacedProgramme, isLocked, submission } = editor;

  function renderBanner(): ReactElement | null {
    if (submission.errorMessage !== null) return null;
    if (library.error !== null) {
      return <QueryErrorBanner error={library.error} onRetry={library.retryQuery} />;
    }
    if (status === 'ended') {
      return <NoticeBanner tone="info" icon="history" message={t('programmes.notice.ended')} />;
    }
    if (replacedProgramme) {
      const message = t('programmes.notice.replaces', { title: replacedProgramme.title });
      return <NoticeBanner tone="info" icon="swap-horizontal" message={message} />;
    }
    // While the editor is locked, the newer version is its own save.
    if (status === 'outdated' && !isLocked) {
      return <NoticeBanner tone="warning" message={t('programmes.notice.outdated')} />;
    }
    return null;
  }

  const banner = renderBanner();
  return banner && <View style={styles.notice}>{banner}</View>;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacingScale.sm },
});
