/** The bundler loads font files as bytes. */
declare module '*.ttf' {
  const bytes: Uint8Array;
  export default bytes;
}
