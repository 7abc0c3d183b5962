import express, { Router, type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { eventSchema, switchesSchema, type Ledger } from './ledger';
import { renderPanel } from './panel';

const callSchema = z.object({ customer: z.string(), region: z.string().nullable() });
const purchaseSchema = callSchema.extend({ planId: z.enum(['month', 'year']) });

const refuse: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(503).json({ message: error.message });
};

/** The panel and its forms, and the calls of the app's dev billing. */
export function storeRoutes(ledger: Ledger): Router {
  return Router()
    .use(express.json(), express.urlencoded())
    .get('/', (_request, response) => response.send(renderPanel(ledger.state)))
    .get('/switches', (_request, response) => response.json(ledger.state.switches))
    .post('/switches', (request, response) => {
      ledger.set(switchesSchema.partial().parse(request.body));
      response.redirect(303, request.baseUrl);
    })
    .post('/subscriptions/:id', (request, response) => {
      ledger.apply(eventSchema.parse(request.body.event), request.params.id);
      response.redirect(303, request.baseUrl);
    })
    .post('/plans', (request, response) => {
      const { customer, region } = callSchema.parse(request.body);
      response.json(ledger.plans(customer, region));
    })
    .post('/purchase', (request, response) => {
      const { customer, planId } = purchaseSchema.parse(request.body);
      response.json(ledger.purchase(customer, planId));
    })
    .post('/entitlement', (request, response) => {
      response.json(ledger.entitlement(callSchema.parse(request.body).customer));
    })
    .use(refuse);
}
