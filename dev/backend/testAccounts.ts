/** The test logins. Each signs in like any member, with a mailed code. */
export const TEST_ACCOUNTS = [
  { email: 'owner@teledial.example', displayName: 'Sample Owner', role: 'member' },
  { email: 'buyer@teledial.example', displayName: 'Sample Buyer', role: 'member' },
  { email: 'editor@teledial.example', displayName: 'Sample Editor', role: 'editor' },
] as const
