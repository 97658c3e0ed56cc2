import { UsageError } from './usageError';

export default function moderate(): Promise<void> {
  throw new UsageError('This command is not built yet.');
}
