import type { TFunction } from 'i18next';
import { currentLocale } from '../../i18n';
import { PAINT, PALETTES } from '../../theme/palette';
import { TYPEFACE } from '../../theme/typography';
import { dotted } from '../format';
import { markup, type Markup } from './markup';
import { mileageLine } from './mileageLine';
import type { SaleSummary, WorkLine } from './saleSummary';

const ink = PALETTES.light;
const CHART = { width: 680, height: 150, labelsHeight: 14 };

const STYLE = markup`<style>
  @page { size: A4; margin: 14mm }
  * { margin: 0; box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  body { font: 13px/1.5 ${TYPEFACE.regular}, system-ui, sans-serif; font-synthesis: none; color: ${ink.text}; word-break: keep-all; overflow-wrap: anywhere }
  h1, h2, b { font-family: ${TYPEFACE.bold}, system-ui, sans-serif }
  h1 { font-size: 28px; line-height: 1.3 }
  h2 { display: flex; justify-content: space-between; align-items: baseline; margin: 24px 0 8px; font-size: 16px; break-after: avoid }
  small { font: 12px/1.5 ${TYPEFACE.regular}, system-ui, sans-serif }
  header { display: flex; justify-content: space-between; align-items: center; gap: 24px; padding: 22px 24px; border-radius: 20px; background: ${ink.primary}; color: ${ink.onPrimary} }
  .price { flex: none; text-align: right }
  .price b { display: block; font-size: 26px; line-height: 1.3 }
  .plate { display: inline-block; margin-top: 8px; padding: 1px 10px; border: 1.5px solid; border-radius: 6px; color: ${PAINT.plateInk} }
  .stats { display: flex; gap: 10px; margin-top: 12px }
  .stats div { flex: 1; padding: 10px; border-radius: 12px; background: ${ink.page}; text-align: center }
  .stats b { display: block; font-size: 18px }
  svg text { font-size: 11px; fill: ${ink.muted} }
  .decrease { margin-top: 6px; padding: 8px 12px; border-radius: 12px; background: ${ink.warningContainer}; color: ${ink.warning} }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid; border-top: 1px solid ${ink.band} }
  td { padding: 8px 18px 8px 0; vertical-align: baseline }
  td.tight { width: 1%; white-space: nowrap; color: ${ink.muted} }
  td:last-child { padding-right: 0 }
  .receipt { padding: 3px 10px; border-radius: 12px; background: ${ink.successContainer}; color: ${ink.success}; font-size: 11px }
  footer { display: flex; justify-content: space-between; align-items: center; gap: 24px; margin-top: 20px; padding-top: 12px; border-top: 1px solid ${ink.hairline}; color: ${ink.muted}; break-inside: avoid }
  footer b { flex: none; font-family: ${TYPEFACE.rounded}, system-ui, sans-serif; font-size: 22px; color: ${ink.primary} }
</style>`;

function chart(readings: SaleSummary['readings']): Markup | null {
  const { width, height, labelsHeight } = CHART;
  const drawn = mileageLine(readings, width, height);
  if (!drawn) return null;
  const labelsY = height + labelsHeight - 3;
  return markup`<svg viewBox="0 0 ${width} ${height + labelsHeight}" width="100%">
    ${drawn.ticks.map(({ y, label }) => markup`<path d="M${drawn.left} ${y}H${width}" stroke="${ink.hairline}" stroke-dasharray="3 4"/><text y="${y + 4}">${label}</text>`)}
    <path d="${drawn.area}" fill="${ink.primary}" opacity="0.12"/>
    <path d="${drawn.line}" fill="none" stroke="${ink.primary}" stroke-width="2.5" stroke-linejoin="round"/>
    ${drawn.dots.map(({ x, y, fell }) => markup`<circle cx="${x}" cy="${y}" r="4.5" fill="${fell ? ink.warning : ink.primary}"/>`)}
    <text x="${drawn.left}" y="${labelsY}">${drawn.firstDay}</text>
    <text x="${width}" y="${labelsY}" text-anchor="end">${drawn.lastDay}</text>
  </svg>`;
}

function workRow({ date, km, title, merchant, hasReceipt }: WorkLine, t: TFunction): Markup {
  return markup`<tr>
    <td class="tight">${date}</td><td class="tight">${km}</td><td><b>${title}</b></td><td>${merchant}</td>
    <td class="tight">${hasReceipt && markup`<b class="receipt">${t('sell.summary.receipt')}</b>`}</td>
  </tr>`;
}

/** The summary as an A4 page, with the whole service history. */
export function salePage(summary: SaleSummary, t: TFunction): string {
  const { name, plate, price, work } = summary;
  return markup`<!doctype html><html lang="${currentLocale()}">
  <head>
    <meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${t('sell.share.fileName', { car: name })}</title>${STYLE}
  </head>
  <body>
    <header>
      <div>
        <h1>${name}</h1><p>${summary.description}</p><p>${dotted(...summary.specs)}</p>
        ${plate && markup`<b class="plate" style="background: ${plate.electric ? PAINT.electricPlate : PAINT.plate}">${plate.number}</b>`}
      </div>
      ${price && markup`<div class="price">${t('sell.summary.value')}<b>${price.figure}</b><small>${price.basis}</small></div>`}
    </header>
    <div class="stats">${summary.stats.map(({ label, value }) => markup`<div>${label}<b>${value}</b></div>`)}</div>
    <h2>${t('sell.summary.mileage')}<small>${summary.readOn}</small></h2>
    ${chart(summary.readings)}
    ${summary.decreases.map((words) => markup`<p class="decrease">${words}</p>`)}
    <h2>${t('sell.summary.history')}</h2>
    ${work.length > 0 ? markup`<table>${work.map((line) => workRow(line, t))}</table>` : markup`<p>${t('sell.summary.noHistory')}</p>`}
    <footer><small>${summary.provenance}</small><b>${t('common.appName')}</b></footer>
  </body></html>`.source;
}
