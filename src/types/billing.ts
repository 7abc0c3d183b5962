export type Plan = {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it for this customer, such as "4,99 €". */
  price: string;
  /** The price as a number, for comparing plans. */
  amount: number;
  /** Null when this customer is not eligible for a trial. */
  trialDays: number | null;
};

/** `proof` is the store's receipt or purchase token. Only the server can judge it. */
export type Entitlement = { proof: string };

/** The phone's store. Each call rejects when the store fails or cannot be reached. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  /** Null when the customer cancels. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** May ask the customer to sign in to the store. */
  restore(): Promise<Entitlement | null>;
  /** Never shows anything, since it runs at each launch and resume. */
  getEntitlement(): Promise<Entitlement | null>;
};
