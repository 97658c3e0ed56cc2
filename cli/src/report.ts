import { UsageError } from './usageError';

export default function report(): Promise<void> {
  throw new UsageError('This command is not built yet.');
}
