import { startStandIn, type StandIn } from '../../../../api/src/testing/standIn';
import { TestPhone, type Network } from './testPhone';
import { directClient, networkTo, newCredentials } from './testServer';

/** One server for a test file, and new phones and accounts on it. */
export function withServer() {
  let standIn: StandIn;
  beforeAll(async () => {
    standIn = await startStandIn();
  });
  afterEach(() => {
    standIn.faults.failWith = null;
  });
  afterAll(() => standIn.close());

  const online: Network = (url, init) => networkTo(standIn)(url, init);
  return {
    online,
    faults: () => standIn.faults,
    direct: (phone: TestPhone) => directClient(standIn, phone),
    async signUp() {
      const credentials = newCredentials();
      const phone = await new TestPhone(online).signInOrUp('signup', credentials);
      const signIn = () => new TestPhone(online).signInOrUp('signin', credentials);
      return { credentials, phone, signIn };
    },
  };
}
