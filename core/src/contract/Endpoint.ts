import { z } from 'zod';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  access: 'anyone' | 'member' | 'moderator';
  /** Fields named in the path travel there, and the rest as the query string or JSON body. */
  input: z.ZodObject;
  output: z.ZodType;
}

export const nothing = z.object({});

export function pathFields({ path }: Endpoint): string[] {
  return path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}

export function hasBody({ method }: Endpoint): boolean {
  return method === 'POST' || method === 'PUT';
}
