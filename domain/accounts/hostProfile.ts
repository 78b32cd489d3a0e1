/** hostProfiles/{userId}, readable by anyone signed in. The payout account is kept apart. */
export interface HostProfile {
  userId: string;
  /** The name that travellers see, such as a person's or a collective's. */
  name: string;
  bio: string;
  /** Empty when the host has no picture. */
  avatarUrl: string;
  /** The picture's storage key, kept so that it can be removed. */
  avatarKey?: string;
  verified: boolean;
}

export const HOST_BIO_LIMIT = 600;
