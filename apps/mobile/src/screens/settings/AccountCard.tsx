import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, ListRow } from '@/components/ui';
import { useHasUnsent } from '@/hooks/useSync';
import { deleteAccount, signOut } from '@/store/account';
import { billing } from '@/store/entitlement';
import { showToast } from '@/store/toast';

import { BillingSwitch } from '../paywall/BillingSwitch';
import { SecuritySheet } from './SecuritySheet';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const hasUnsent = useHasUnsent();
  const [asking, setAsking] = useState<'security' | 'signOut' | 'delete' | null>(null);
  const [deleting, setDeleting] = useState(false);

  async function manage(): Promise<void> {
    if (!(await billing.openManage())) showToast({ message: t('settings.subscription.noPage') });
  }

  async function deleteForGood(): Promise<void> {
    setDeleting(true);
    await deleteAccount();
    setDeleting(false);
    setAsking(null);
  }

  return (
    <Card title={t('settings.account')}>
      <ListRow
        icon="card-outline"
        hue="grey"
        title={t('settings.subscription.manage')}
        note={t('settings.subscription.note')}
        onPress={manage}
      />
      <BillingSwitch />
      <ListRow
        icon="key-outline"
        hue="grey"
        title={t('account.security.title')}
        onPress={() => setAsking('security')}
      />
      <ListRow
        icon="log-out-outline"
        hue="grey"
        title={t('settings.signOut.title')}
        onPress={() => setAsking('signOut')}
      />
      <ListRow
        destructive
        icon="trash-outline"
        title={t('settings.delete.title')}
        onPress={() => setAsking('delete')}
      />
      {asking === 'security' && <SecuritySheet onClose={() => setAsking(null)} />}
      {asking === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t(hasUnsent ? 'settings.signOut.unsent' : 'settings.signOut.safe')}
          confirmLabel={t('settings.signOut.title')}
          onConfirm={signOut}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('settings.delete.title')}
          message={t('settings.delete.consequence')}
          confirmLabel={t('settings.delete.title')}
          busy={deleting}
          onConfirm={deleteForGood}
          onClose={() => setAsking(null)}
        />
      )}
    </Card>
  );
}
