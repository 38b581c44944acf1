// Each of these needs a connection, and returns what went wrong, if anything did.
import type { Credentials, PasswordChange, PasswordReset, ResetRequestReply } from '@rlt/records';

import { putRecord } from '@/domain/records/recordSet';

import { problemOf, useAccount, type SignInProblem } from './account';
import { thisDevice } from './device';
import { saveEdits, useRecordStore } from './records';

type Outcome = Promise<SignInProblem | undefined>;

export const askForResetCode = (email: string): Promise<ResetRequestReply | SignInProblem> =>
  thisDevice.askForResetCode(email).catch(problemOf);

export const resetPassword = (reset: PasswordReset): Outcome =>
  thisDevice.signInOrUp('reset', reset).then(() => undefined, problemOf);

export const changePassword = async (change: PasswordChange): Outcome =>
  thisDevice.state.account?.api.changePassword(change).then(() => undefined, problemOf);

export async function changeEmail(credentials: Credentials): Outcome {
  const problem = await thisDevice.changeEmail(credentials).then(() => undefined, problemOf);
  const [user] = useRecordStore.getState().records.User;
  const { email } = useAccount.getState();
  // The profile tells the athlete's other phones.
  if (!problem && user && email) await saveEdits([putRecord('User', { ...user, email })]);
  return problem;
}
