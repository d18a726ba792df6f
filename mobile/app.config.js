/** Passes app.json through, and stops a production build that has no usable API address. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address, without a trailing slash, but is "${apiUrl}".`,
    );
  }
  return config;
};
