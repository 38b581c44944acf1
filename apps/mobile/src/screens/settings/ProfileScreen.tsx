import type { User } from '@rlt/records';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button, Page } from '@/components/ui';
import { putRecord, type Saved } from '@/domain/records/recordSet';
import { withProfile } from '@/domain/nutrition/bodyProfile';
import { unitsOf } from '@/domain/units/units';
import { useProfile, useToday } from '@/hooks/useAthlete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useEditBase } from '@/hooks/useEditBase';
import { saveWithUndo } from '@/store/records';

import {
  profileAnswersOf,
  profileFrom,
  profileRules,
  type ProfileAnswers,
} from '../onboarding/profile';
import { ProfileFields } from '../onboarding/ProfileFields';
import { resolverFor } from '../plans/form/resolver';
import { goBack } from '../shell/goBack';

function ProfileForm({ now }: { now: Saved<User> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [user, overNow] = useEditBase('User', now);
  const form = useForm<ProfileAnswers>({
    defaultValues: profileAnswersOf(unitsOf(user), user),
    resolver: resolverFor((answers) => profileRules(answers, today, user)),
  });
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const save = form.handleSubmit(async (answers) => {
    const profile = overNow({ ...user, ...profileFrom(answers, today, user) });
    const edit = putRecord('User', withProfile(now, profile, today));
    if (await saveWithUndo([edit], t('settings.profileSaved'))) guard.leave(goBack);
  });

  return (
    <FormProvider {...form}>
      <Page
        title={t('settings.profile')}
        onBack={goBack}
        bottomBar={<Button label={t('common.save')} onPress={() => void save()} />}
      >
        <ProfileFields />
      </Page>
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}

export function ProfileScreen(): ReactElement | undefined {
  const user = useProfile();
  return user && <ProfileForm now={user} />;
}
