import type { KeyValue } from '@/data/storage/keyValue';
import type { StorePorts } from '@/data/storage/shardStore';
import type { HttpPorts } from '@/services/api/request';
import type { TokenVault } from '@/services/tokens/vault';

/** Everything that the engine needs from a device, so that tests can run it on simulated ones. */
export interface DevicePorts extends HttpPorts, StorePorts {
  storage: KeyValue;
  vault: TokenVault;
  /** Identifies the code that is running. */
  build: string;
  /** Whether this code can work from a summary's value that another build made. */
  canReadSummary(value: string): boolean;
  now(): number;
  random(): number;
  isForeground(): boolean;
}
