import * as z from 'zod';
import { i18n } from '../../text/i18n';

export const id = z.string().min(1).max(100);

/** Years 1900 to 9999, so that every instant has a four-digit year. */
export const instant = z
  .int()
  .min(Date.UTC(1900, 0, 2), { error: () => i18n._({ id: 'instant.tooEarly', message: 'The date is too long ago' }) })
  .max(Date.UTC(9999, 11, 30), {
    error: () => i18n._({ id: 'instant.tooLate', message: 'The date is too far ahead' }),
  });

export const day = z.iso.date();

export const moment = {
  at: instant,
  offset: z
    .int()
    .min(-18 * 60)
    .max(18 * 60),
};

export const flag = z.boolean().default(false);

/** A whole number on a scale, or null where it was not given. */
export const level = (min: number, max: number) => z.int().min(min).max(max).nullable().default(null);

/** The same for every spelling of one name, and for a built-in one its id. */
export const wordKey = (name: string): string => name.trim().toLowerCase();

/** A built-in id, however it was spelt, or the user's own word as they typed it. */
export const idOrWord = (ids: readonly string[], limit: number) =>
  z
    .string()
    .trim()
    .min(1)
    .max(limit)
    .overwrite((name) => (ids.includes(wordKey(name)) ? wordKey(name) : name));

export const record = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({
    type: z.literal(type),
    id,
    /** Set while a record is all one import's, which can then take it back. */
    importId: id.optional(),
    ...shape,
  });
