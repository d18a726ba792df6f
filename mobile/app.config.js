/** Passes app.json through, and stops a production build that has no usable API address. */
module.exports = ({ config }) => {
  const { NODE_ENV, EXPO_PUBLIC_API_URL = '' } = process.env;
  if (NODE_ENV === 'production' && !/^https:\/\/\S*[^\s/]$/.test(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address, without a trailing slash, but is "${EXPO_PUBLIC_API_URL}".`,
    );
  }
  return config;
};
