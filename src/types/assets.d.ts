// Metro gives an asset's number and the browser build its address.
declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}
declare module '*.png' {
  const asset: number;
  export default asset;
}
declare module '*.wasm' {
  const address: string;
  export default address;
}
declare module '*.css';
