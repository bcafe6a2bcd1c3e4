import { getStateFromPath } from '@react-navigation/native';

/** A link that leads nowhere opens the nearest screen above it: `/tools/typo` opens Tools. */
export const nearestState: typeof getStateFromPath = (path, options) => {
  const parent = path.slice(0, Math.max(0, path.lastIndexOf('/')));
  return getStateFromPath(path, options) ?? (parent ? nearestState(parent, options) : undefined);
};
