module.exports = ({ config }) => {
  const { GLOSA_API_URL: apiUrl, SENTRY_DSN: sentryDsn } = process.env;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error('Set GLOSA_API_URL to the https address of your server to build a release.');
  }
  return { ...config, extra: { apiUrl, sentryDsn: sentryDsn || undefined } };
};
