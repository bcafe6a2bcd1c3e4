import { Assets } from '@react-navigation/elements';

/**
 * Metro's dev server sends each screen and picture when it is first opened, and there is no service
 * worker here. Taking them in at launch lets the web app be tried with the network cut.
 */
export function keepLoaded(): void {
  // This puts the modules into the first bundle without running them.
  require.context(
    '../app/src',
    true,
    /^\.\/(backend|catalog|features|store)\/(?!.*(test|\.d\.ts)).*\.tsx?$/,
  );

  const pictures = require.context('../content/aircraft', true, /\.webp$/);
  const assets = [...pictures.keys().map(pictures), ...(Assets as unknown[])] as { uri: string }[];
  for (const { uri: src } of assets) {
    document.head.append(Object.assign(new Image(), { src, alt: '' }));
  }
}
