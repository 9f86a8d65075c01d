import type { Route } from '@chageun/domain/contracts/route';
import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { contractOf } from '../common/handles.ts';

@Injectable()
export class ServedRoutesService {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  /** The contract of every controller method. */
  all(): Route[] {
    return this.discovery.getControllers().flatMap(({ instance }) => {
      const prototype = Object.getPrototypeOf(instance) as Record<string, object>;
      return this.scanner
        .getAllMethodNames(prototype)
        .flatMap((name) => contractOf(prototype[name] ?? {}) ?? []);
    });
  }
}
