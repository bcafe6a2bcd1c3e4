import { lazy, type ComponentType } from 'react';

/** Loads a screen's code when it is first opened, which keeps the app's start quick. */
export function lazyScreen<Props>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  return lazy(async () => ({ default: await load() }));
}
