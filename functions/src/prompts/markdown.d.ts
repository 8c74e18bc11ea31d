/** esbuild's `text` loader turns a prompt file into a string. */
declare module '*.md' {
  const text: string;
  export default text;
}
