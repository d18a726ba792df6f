/** Messages by ApiError code. */
export default {
  timeout: 'That took too long. Nothing you typed is lost.',
  unreachable: 'We can’t reach Tuckleaf right now. Check your connection.',
  invalid_credentials: 'That email and password don’t match an account.',
  email_taken: 'There’s already an account with that email.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  not_found: 'That was deleted, here or on another device.',
  server: 'Something went wrong on our side. Nothing you typed is lost.',
  request: 'That didn’t go through. Check what you entered and try again.',
  link_unavailable: 'This phone couldn’t open that page.',
  device: 'This phone couldn’t save that. Free up some space, then try again.',
};
