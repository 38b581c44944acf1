import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@rlt/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { integerRule, optionalRule } from '@/components/forms/fieldRules';
import { FormField } from '@/components/forms/FormField';
import { Button, Sheet } from '@/components/ui';
import { putRecord } from '@/domain/records/recordSet';
import { restLengthsOf, restSecAfter, type RestLengths, type SetRole } from '@/domain/logging/rest';
import { useProfile } from '@/hooks/useAthlete';
import { useEditBase } from '@/hooks/useEditBase';
import { saveEdits } from '@/store/records';
import { setRestLength } from '@/store/restTimer';

interface Props {
  /** What the rest that is under way follows; that rest takes the new length too. */
  after?: SetRole;
  onClose: () => void;
}

export function RestLengthsSheet({ after, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useProfile();
  const [profile, overNow] = useEditBase('User', now && { ...now, restSec: restLengthsOf(now) });
  const { main, accessory, warmup = '' } = restLengthsOf(profile);
  const seconds = integerRule(LIMITS.restSec);
  const { control, handleSubmit } = useForm({
    defaultValues: { main: String(main), accessory: String(accessory), warmup: String(warmup) },
    resolver: zodResolver(
      z.object({ main: seconds, accessory: seconds, warmup: optionalRule(seconds) }),
    ),
  });

  async function save(restSec: RestLengths): Promise<void> {
    const saved = profile && overNow({ ...profile, restSec });
    if (!saved || !(await saveEdits([putRecord('User', saved)]))) return;
    if (after) setRestLength(restSecAfter(after, saved.restSec));
    onClose();
  }

  return (
    <Sheet
      title={t('lifting.rest.lengths')}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={() => void handleSubmit(save)()} />}
    >
      <FormField control={control} name="main" label={t('lifting.rest.main')} inputMode="numeric" />
      <FormField
        control={control}
        name="accessory"
        label={t('lifting.rest.accessory')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="warmup"
        label={t('gym.set.warmUpRest')}
        hint={t('gym.set.warmUpRestHint')}
        inputMode="numeric"
      />
    </Sheet>
  );
}
