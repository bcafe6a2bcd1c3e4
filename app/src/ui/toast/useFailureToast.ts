import { describeError } from '../describeError.ts';
import { useToast } from './useToast.ts';

/** Gives a function that shows a failure with its cause, as for a write that nothing waits for. */
export function useFailureToast(message: string): (error: unknown) => void {
  const toast = useToast();
  return (error) => toast.show({ message: `${message} (${describeError(error)})`, failure: true });
}
