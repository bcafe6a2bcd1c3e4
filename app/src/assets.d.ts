// Metro turns an imported picture into a reference that image components accept.
declare module '*.webp' {
  const asset: number;
  export default asset;
}
