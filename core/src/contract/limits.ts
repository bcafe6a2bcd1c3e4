export const LIMITS = {
  displayName: { min: 3, max: 30 },
  title: { min: 5, max: 120 },
  text: { min: 1, max: 4000 },
  query: { min: 2, max: 100 },
  password: { min: 8, max: 128 },
  codeLength: 8,
  codeMinutes: 10,
  /** Wrong guesses before a code stops working. */
  codeAttempts: 3,
  /** How long after signing in a member may set a password or delete the account. */
  freshSessionMs: 600_000,
  postIntervalMs: 10_000,
  reportsToHide: 3,
  reportsPerDay: 20,
  pageSize: 20,
} as const;
