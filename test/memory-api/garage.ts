import { randomUUID } from 'node:crypto';
import { catalogueRoutes, type Model, type SpecRecord } from '@chageun/domain/contracts/catalogue';
import { lookupReportRoutes, type ReportWithRecord } from '@chageun/domain/contracts/lookup-reports';
import { type Vehicle, vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { ModelMatcher } from '@chageun/domain/rules/model-match';
import { type MemoryApi, refuse } from './api.ts';

const AVANTE: Model = {
  key: 'avante-cn7',
  maker: '현대',
  name: '아반떼 CN7',
  makerEn: 'Hyundai',
  nameEn: 'Avante CN7',
  aliases: [],
  bodyType: 'sedan',
};
const NO_DETAILS = { trim: null, displacementCc: null, batteryKwh: null, transmission: null, seats: null };

function namesOf(model: string): Pick<SpecRecord, 'model' | 'modelKey' | 'modelEn' | 'makerEn' | 'bodyType'> {
  const listed = new ModelMatcher([AVANTE]).match(model);
  return {
    model,
    modelKey: listed?.key ?? null,
    modelEn: listed?.nameEn ?? null,
    makerEn: listed?.makerEn ?? null,
    bodyType: 'sedan',
  };
}

const SAMPLE_SPEC: SpecRecord = {
  ...NO_DETAILS,
  ...namesOf(AVANTE.name),
  plate: '123가4567',
  maker: AVANTE.maker,
  year: 2021,
  fuelType: 'gasoline',
  displacementCc: 1598,
};

export function addVehicle(api: MemoryApi, ownerId: string, details: Partial<Vehicle> = {}): Vehicle {
  const vehicle: Vehicle = {
    ...SAMPLE_SPEC,
    ...NO_DETAILS,
    ...namesOf(details.model ?? SAMPLE_SPEC.model),
    id: randomUUID(),
    ownerId,
    specSource: 'lookup',
    startOdometerKm: 42_000,
    startOdometerDate: '2025-01-01',
    status: 'active',
    createdAt: new Date().toISOString(),
    ...details,
  };
  api.table<Vehicle>('vehicles').set(vehicle.id, vehicle);
  return vehicle;
}

function serveVehicles(api: MemoryApi): void {
  const vehicles = api.table<Vehicle>('vehicles');
  const garageOf = ({ id }: { id: string }): Vehicle[] =>
    [...vehicles.values()].filter(({ ownerId }) => ownerId === id);
  const owned = (caller: { id: string }, id: string): Vehicle =>
    garageOf(caller).find((car) => car.id === id) ?? refuse('not_found');
  api.on(vehicleRoutes.list, (_, caller) => ({ items: garageOf(caller) }));
  api.on(vehicleRoutes.get, ({ params }, caller) => owned(caller, params.id));
  api.on(vehicleRoutes.create, ({ body }, caller) => {
    if (garageOf(caller).some(({ plate, status }) => plate === body.plate && status === 'active'))
      refuse('duplicate_plate');
    return addVehicle(api, caller.id, body);
  });
  api.on(vehicleRoutes.update, ({ params, body }, caller) =>
    Object.assign(owned(caller, params.id), body, body.model ? namesOf(body.model) : {}),
  );
  api.on(vehicleRoutes.remove, ({ params }, caller) => void vehicles.delete(owned(caller, params.id).id));
}

function serveReports(api: MemoryApi, specs: Map<string, SpecRecord>): void {
  const reports = api.table<ReportWithRecord>('lookupReports');
  const one = (id: string): ReportWithRecord => reports.get(id) ?? refuse('not_found');
  api.on(lookupReportRoutes.create, ({ body }, caller) => {
    const id = randomUUID();
    reports.set(id, {
      ...body,
      id,
      senderId: caller.id,
      senderName: caller.displayName,
      returnedModel: body.returnedModel ?? '',
      imageUrl: body.imageUrl ?? null,
      status: 'open',
      reason: null,
      record: specs.get(body.plate) ?? null,
      createdAt: new Date().toISOString(),
    });
    return one(id);
  });
  api.on(lookupReportRoutes.list, ({ query }) => {
    const open = [...reports.values()].filter(({ status }) => status === 'open');
    const items =
      query.status === 'open' ? open : [...reports.values()].filter((report) => !open.includes(report));
    return { items, nextCursor: null, openCount: open.length };
  });
  api.on(lookupReportRoutes.get, ({ params }) => one(params.id));
  api.on(lookupReportRoutes.fix, ({ params, body }) => {
    const record = { ...NO_DETAILS, ...body, ...namesOf(body.model), plate: one(params.id).plate };
    specs.set(record.plate, record);
    return Object.assign(one(params.id), { status: 'fixed', record } as const);
  });
  api.on(lookupReportRoutes.reject, ({ params, body }) =>
    Object.assign(one(params.id), body, { status: 'rejected' } as const),
  );
}

export function serve(api: MemoryApi): void {
  const specs = api.table<SpecRecord>('specs').set(SAMPLE_SPEC.plate, SAMPLE_SPEC);
  api.on(catalogueRoutes.models, () => ({ items: [AVANTE] }));
  api.on(catalogueRoutes.lookUp, ({ query }) => specs.get(query.plate) ?? refuse('not_found'));
  serveVehicles(api);
  serveReports(api, specs);
}
