import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

/** Checks a form whose rules depend on its own answers, and hands those back as they were typed. */
export function resolverFor<Values extends FieldValues>(
  rulesFor: (values: Values) => z.ZodRawShape,
): Resolver<Values> {
  return (values, context, options) => {
    const schema = z.object(rulesFor(values)) as unknown as z.ZodType<Values, Values>;
    return zodResolver(schema, undefined, { raw: true })(values, context, options);
  };
}
