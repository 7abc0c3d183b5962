const isHttpsUrl = (url) => URL.canParse(url) && url.startsWith('https://');

module.exports = ({ config }) => {
  const { GLOSA_API_URL, SENTRY_DSN } = process.env;
  if (!isHttpsUrl(GLOSA_API_URL)) {
    throw new Error(
      `GLOSA_API_URL must be the https URL of the API, but is "${GLOSA_API_URL ?? ''}".`,
    );
  }
  const apiUrl = GLOSA_API_URL.replace(/\/+$/, '');
  // Sentry's plugin adds a source map upload step, which fails a build that has no Sentry project.
  if (!SENTRY_DSN) return { ...config, extra: { apiUrl } };

  if (!isHttpsUrl(SENTRY_DSN)) {
    throw new Error(`SENTRY_DSN must be an https URL or empty, but is "${SENTRY_DSN}".`);
  }
  return {
    ...config,
    plugins: [...config.plugins, '@sentry/react-native/expo'],
    extra: { apiUrl, sentryDsn: SENTRY_DSN },
  };
};
