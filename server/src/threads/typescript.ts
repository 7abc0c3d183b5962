/** The `execArgv` of a thread that runs TypeScript. */
export const WITH_TYPESCRIPT = [
  '--import',
  new URL('register-typescript.js', import.meta.url).href,
];
