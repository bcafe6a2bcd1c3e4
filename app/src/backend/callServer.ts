import {
  api,
  hasBody,
  parseInput,
  pathFields,
  problemSchema,
  Refusal,
  type CallName,
  type Endpoint,
  type Input,
  type Output,
  type Result,
} from '@checkride/core/contract';

const TIMEOUT_MS = 10_000;

export async function callServer<Name extends CallName>(
  serverUrl: string,
  name: Name,
  input: Input<Name>,
  token: string | undefined,
): Promise<Result<Output<Name>>> {
  const endpoint: Endpoint = api[name];
  const abort = new AbortController();
  const timeout = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const { address, body } = encode(endpoint, parseInput(name, input));
    const response = await fetch(serverUrl + address, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body,
      signal: abort.signal,
    });
    const answer: unknown = await response.json();
    return response.ok
      ? { ok: true, value: endpoint.output.parse(answer) as Output<Name> }
      : { ok: false, problem: problemSchema.parse(answer) };
  } catch (error) {
    // No network, a timeout, and a proxy's or a captive portal's page all mean the same to us.
    const { problem } = error instanceof Refusal ? error : new Refusal('unreachable');
    return { ok: false, problem };
  } finally {
    clearTimeout(timeout);
  }
}

function encode(
  endpoint: Endpoint,
  input: Record<string, string | undefined>,
): { address: string; body?: string } {
  let address = endpoint.path;
  const rest: Record<string, string> = {};
  for (const [field, value] of Object.entries(input)) {
    if (value === undefined) continue;
    if (pathFields(endpoint).includes(field)) {
      address = address.replace(`:${field}`, encodeURIComponent(value));
    } else {
      rest[field] = value;
    }
  }
  if (hasBody(endpoint)) return { address, body: JSON.stringify(rest) };
  const query = new URLSearchParams(rest).toString();
  return { address: query ? `${address}?${query}` : address };
}
