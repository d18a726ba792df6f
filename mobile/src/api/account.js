/** Rejects with the code 'wrong_password' or 'rate_limited'. */
export async function postVerifyPassword(api, password) {
  await api.post('/account/verify-password', { password });
}
