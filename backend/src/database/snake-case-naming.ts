import { DefaultNamingStrategy } from 'typeorm';

/** Keeps hand-written SQL free of quotes: the property `ownerId` is the column `owner_id`. */
export class SnakeCaseNaming extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined, prefixes: string[]): string {
    return [...prefixes, customName ?? propertyName]
      .join('_')
      .replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}
