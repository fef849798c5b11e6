declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

declare module 'sql.js/dist/*.js' {
  export { default } from 'sql.js';
}
