import { randomUUID } from 'node:crypto';
import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { photoUrlOf } from '@chageun/domain/contracts/photos';
import { type Quote, quoteRoutes } from '@chageun/domain/contracts/quotes';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { heldAgainst, serviceItemFor } from '@chageun/domain/rules/quote-flag';
import { type MemoryApi, refuse } from './api.ts';

export function addQuote(api: MemoryApi, car: Vehicle, details: Partial<Quote>): Quote {
  const quote: Quote = {
    id: randomUUID(),
    vehicleId: car.id,
    car: { ...car, mileageKm: car.startOdometerKm },
    imageUrl: null,
    lines: [],
    vatIncluded: true,
    shopName: '',
    note: '',
    status: 'pending',
    reviewerId: null,
    comment: null,
    createdAt: new Date().toISOString(),
    reviewedAt: null,
    ...details,
  };
  api.table<Quote>('quotes').set(quote.id, quote);
  return quote;
}

export function serve(api: MemoryApi): void {
  const quotes = api.table<Quote>('quotes');
  const withStatus = (status?: string): Quote[] =>
    [...quotes.values()].filter((quote) => !status || quote.status === status);

  api.on(quoteRoutes.readPhoto, () => ({
    outcome: 'read' as const,
    merchant: null,
    lines: [{ item: '엔진오일 교환', priceKrw: 120_000, quantity: 1, confidence: 0.9 }],
    vatIncluded: true,
    imageUrl: photoUrlOf(randomUUID()),
  }));
  api.on(quoteRoutes.create, ({ body }) => {
    const car = api.table<Vehicle>('vehicles').get(body.vehicleId) ?? refuse('not_found');
    const items = [...api.table<ServiceItem>('service-items').values()];
    return addQuote(api, car, {
      ...body,
      lines: body.lines.map((line) => heldAgainst(line, serviceItemFor(line, items), body.vatIncluded)),
    });
  });
  api.on(quoteRoutes.list, ({ query }) => ({
    items: withStatus(query.status),
    nextCursor: null,
    pendingCount: withStatus('pending').length,
  }));
  api.on(quoteRoutes.get, ({ params }) => quotes.get(params.id) ?? refuse('not_found'));
  api.on(quoteRoutes.remove, ({ params }) => void quotes.delete(params.id));
  api.on(quoteRoutes.review, ({ params, body }, caller) => {
    const quote = quotes.get(params.id) ?? refuse('not_found');
    const lines = quote.lines.map((line, index) => ({ ...line, ...body.lines[index] }));
    return Object.assign(quote, {
      ...body,
      lines,
      status: 'reviewed',
      reviewerId: caller.id,
      reviewedAt: new Date().toISOString(),
    });
  });
}
