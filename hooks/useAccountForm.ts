import { useState } from 'react';
import { z } from 'zod';
import { messageOf } from '@/utils/errors';

/** Text fields checked by the schema that the server uses. What was typed outlives any failure. */
export function useAccountForm<Name extends string>(initial: Record<Name, string>) {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<string, string[]>>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [runningAction, setRunningAction] = useState<unknown>(null);

  function clearErrors() {
    setErrors({});
    setFailure(null);
  }

  return {
    failure,
    clearErrors,
    isRunning: (action: unknown) => runningAction === action,

    field: (name: Name) => ({
      value: values[name],
      error: errors[name]?.[0],
      onChangeText(text: string) {
        setValues((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: undefined }));
      },
    }),

    /** Resolves to the checked input once the action has succeeded, and otherwise to null. */
    async submit<Input>(schema: z.ZodType<Input>, action: (input: Input) => Promise<void>) {
      if (runningAction) return null;
      clearErrors();
      const parsed = schema.safeParse(values);
      if (!parsed.success) {
        setErrors(z.flattenError(parsed.error).fieldErrors);
        return null;
      }
      setRunningAction(() => action);
      try {
        await action(parsed.data);
        return parsed.data;
      } catch (error) {
        setFailure(messageOf(error));
        return null;
      } finally {
        setRunningAction(null);
      }
    },
  };
}
