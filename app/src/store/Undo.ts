/** Takes back the change that returned it. */
export type Undo = () => Promise<void>;
