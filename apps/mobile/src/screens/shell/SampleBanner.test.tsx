import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { useAccount } from '@/store/account';
import { spacing } from '@/theme';

import { SampleBanner } from './SampleBanner';

jest.mock('@/config/sampleAccount', () => ({ SAMPLE_ACCOUNT: { email: 'sample@example.com' } }));

test('the sample banner is clear of the status bar, and the page is not pushed down twice', () => {
  useAccount.setState({ email: 'sample@example.com' });
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <I18nextProvider i18n={i18n}>
        <SampleBanner />
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText(i18n.t('common.sample'))).toHaveStyle({
    paddingTop: 47 + spacing.xs,
    marginBottom: -47,
  });
});
