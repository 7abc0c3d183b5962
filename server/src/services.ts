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
  /** The name of the engine that would answer now, or null while none is ready. */
  ready(): string | null;
  translate(spanish: string): Promise<string>;
  stop(): Promise<void>;
};
