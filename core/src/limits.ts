export const FREE_SAVED_WORDS = 50;
export const FREE_SENTENCES_PER_DAY = 10;
export const MAX_SENTENCE_CHARS = 500;
export const MAX_EPUB_BYTES = 50 * 1024 * 1024;
export const IMPORT_TIMEOUT_MS = 10 * 60 * 1000;
export const GUEST_CHAPTERS = 1;

type Subscriber = { premiumExpiresAt: Date | string | null };

export function hasPremium(user: Subscriber | null, now: number): boolean {
  return user?.premiumExpiresAt != null && new Date(user.premiumExpiresAt).getTime() > now;
}
