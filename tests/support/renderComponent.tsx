import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DialogProvider } from '@/components/DialogProvider';
import { ToastProvider } from '@/components/ToastProvider';
import { createI18n } from '@/i18n/createI18n';

/** Renders `element` with the providers that the UI kit needs, and no data layer. */
export function renderComponent(element, languageTag = 'en-GB') {
  const i18n = createI18n([languageTag]);

  function KitProviders({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: KitProviders });
}
