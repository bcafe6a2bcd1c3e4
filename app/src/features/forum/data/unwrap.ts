import { Refusal, type Result } from '@checkride/core/contract';

/** For react-query and `useAction`, which expect a failure to be thrown. */
export async function unwrap<T>(call: Promise<Result<T>>): Promise<T> {
  const result = await call;
  if (!result.ok) throw new Refusal(result.problem.code, result.problem);
  return result.value;
}
