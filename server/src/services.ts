/* What an entry point hands to the server. */

export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = { send(mail: Mail): Promise<void> };

export type VerifiedPurchase = {
  /** The store's id for the subscription. It stays the same across renewals. */
  subscriptionId: string;
  expiresAt: Date;
};

export type PurchaseVerifier = {
  /** Null when the store rejects the proof. Throws when the store cannot be asked. */
  verify(proof: string): Promise<VerifiedPurchase | null>;
};

export type SentenceEngine = {
  /** The engine's version, which is part of the cache key, or null until it is ready. */
  ready(): string | null;
  /** `before` is the preceding text. It resolves pronouns and is not translated. */
  translate(spanish: string, before: string): Promise<string>;
};
