declare module '*.wav' {
  /** The ID under which Metro registers the bundled file. */
  const assetId: number;
  export default assetId;
}
