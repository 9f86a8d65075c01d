export interface Markup {
  source: string;
}

type Part = Markup | readonly Markup[] | string | number | false | null;

function sourceOf(part: Part = null): string {
  if (part === null || part === false) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** A template tag for HTML. Every value is written as text, unless it is markup itself. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: fixed.map((piece, index) => piece + sourceOf(parts[index])).join('') };
}
