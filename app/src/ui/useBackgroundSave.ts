import { describeError } from './describeError.ts';
import { useToast } from './toast/useToast.ts';

/**
 * Shows the failure of a write that the screen does not wait for. Unlike `useAction` it never
 * drops a call, so it suits writes that may follow one another closely.
 */
export function useBackgroundSave(failureMessage: string): (write: Promise<unknown>) => void {
  const toast = useToast();
  return (write) => {
    write.catch((error: unknown) =>
      toast.show({ message: `${failureMessage} (${describeError(error)})`, failure: true }),
    );
  };
}
