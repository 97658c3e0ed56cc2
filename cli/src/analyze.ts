import { UsageError } from './usageError';

export default function analyze(): Promise<void> {
  throw new UsageError('This command is not built yet.');
}
