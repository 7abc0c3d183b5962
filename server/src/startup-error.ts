/** A fault in how the server is set up. Its message is one sentence that says what to do. */
export class StartupError extends Error {}
