import { t } from '@lingui/core/macro';

export const testTitle = (food: string): string => t`Food test: ${food}`;

export const newTestTitle = (food: string): string => t`Test ${food}`;

export const withFoodLabel = (food: string): string => t`With ${food}`;

export const withoutLabel = (): string => t({ message: 'Without', comment: 'The days of a test without its food' });
