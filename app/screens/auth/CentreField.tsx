import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/FieldFrame';
import { FieldGroup } from '@/components/FieldGroup';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { RetryBanner } from '@/components/RetryBanner';
import { SelectField } from '@/components/SelectField';
import { useCentres } from '@/hooks/account/useCentres';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface CentreFieldProps {
  value: string;
  onChange: (centreId: string) => void;
  error?: string;
}

export function CentreField({ value, onChange, error }: CentreFieldProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: centres = [], error: queryError, isFetching, refetch } = useCentres();
  const fieldProps = {
    label: t('account.fields.centre'),
    icon: 'map-marker-outline',
    error,
  } as const;

  if (centres.length > 0) {
    return (
      <SelectField
        {...fieldProps}
        placeholder={t('account.fields.centrePlaceholder')}
        options={centres.map((centre) => ({ value: centre.id, label: centre.name }))}
        value={value}
        onChange={onChange}
      />
    );
  }

  if (isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <FieldFrame {...fieldProps} isFocused={false}>
          <LoadingPlaceholder height={16} width="55%" />
        </FieldFrame>
      </View>
    );
  }

  return (
    <FieldGroup label={fieldProps.label} error={error}>
      <RetryBanner
        message={queryError ? getErrorMessage(queryError) : t('account.fields.noCentres')}
        onRetry={() => void refetch()}
      />
    </FieldGroup>
  );
}
