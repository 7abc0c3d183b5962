import { renderPage } from '@glosa/server/auth/pages/page';

import {
  eventSchema,
  isActive,
  switchesSchema,
  type StoreState,
  type Subscription,
} from './ledger';
import { MARKETS } from './prices';

/** A row of buttons, each of which posts its value as `name`. */
function choices(action: string, name: string, values: string[], chosen?: string): string {
  const buttons = values.map(
    (value) => `
      <form method="post" action="/store/${action}" style="flex: auto">
        <input type="hidden" name="${name}" value="${value}">
        <button ${value === chosen ? 'class="primary" aria-current="true"' : ''}
          style="text-transform: capitalize">${value || 'device'}</button>
      </form>`,
  );
  return `<div style="display: flex; flex-wrap: wrap; gap: 6px">${buttons.join('')}</div>`;
}

function showSubscription(subscription: Subscription): string {
  const { id, period, refunded, expiresAt } = subscription;
  const ended = refunded ? 'refunded' : 'expired';
  const status = isActive(subscription) ? `until ${new Date(expiresAt).toLocaleString()}` : ended;
  return `
    <p>The ${period}ly plan, <strong>${status}</strong></p>
    ${choices(`subscriptions/${id}`, 'event', eventSchema.options)}`;
}

export function renderPanel({ switches, subscriptions }: StoreState): string {
  return renderPage({
    title: 'Dev store',
    body: `
      <p>No money moves here. The app notices a change when you return to it or reload it.</p>
      <h2>Purchases</h2>
      ${choices('switches', 'behaviour', switchesSchema.shape.behaviour.options, switches.behaviour)}
      <h2>Region</h2>
      ${choices('switches', 'region', ['', ...MARKETS.keys()], switches.region)}
      <h2>Subscriptions</h2>
      ${subscriptions.map(showSubscription).join('') || '<p>Nothing has been bought yet.</p>'}`,
  });
}
