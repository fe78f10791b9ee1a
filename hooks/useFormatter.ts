import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/i18n/createFormatter';

import { useSession } from './useSession';
import { useToday } from './useToday';

/** Returns formatters for the user's language and the centre's timezone. */
export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  const { timezone } = useSession().centre;
  const today = useToday();
  return useMemo(
    () => createFormatter({ t, locale, timezone, today }),
    [t, locale, timezone, today],
  );
}
