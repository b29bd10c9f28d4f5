import { z } from 'zod/v3';

/** The kinds of field that several records have. */

/** An object that keeps the fields it does not know, so that a later version's survive a rewrite. */
export function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape, 'strip'> {
  return z.object(shape).passthrough() as unknown as z.ZodObject<Shape, 'strip'>;
}

/** An id, or the name of a mineral or a variety. */
export const shortName = z.string().min(1).max(80);

/** Made once: zod's own `datetime` builds this pattern anew for every value. */
const ISO_MOMENT = z.datetimeRegex({ offset: true, local: true });

const UTC_LENGTH = '2024-06-01T12:00:00.000Z'.length;

/** Any ISO moment, kept in the one form that sorts as text. */
export const moment = z.string().transform((text, context) => {
  if (ISO_MOMENT.test(text)) {
    if (text.length === UTC_LENGTH && text.endsWith('Z')) return text;
    const utc: string | null = new Date(text).toJSON();
    if (utc) return utc;
  }
  context.addIssue({ code: 'invalid_date' });
  return z.NEVER;
});
