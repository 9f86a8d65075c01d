import { damaged, DAMAGES } from './damage.ts';
import { Dice } from './dice.ts';
import { inventCharging, inventFuel } from './energy-receipts.ts';
import { inventInsurance, inventTax, inventWorkshopStatement } from './form-receipts.ts';
import type { Label } from './label.ts';
import { PLAIN_TYPEFACE, printSheet } from './printer.ts';
import { inventParking, inventShopSlip, inventToll, inventWash } from './road-receipts.ts';
import { daysAfter, type InventedReceipt } from './slip-parts.ts';

const INVENTORS = [
  inventFuel,
  inventCharging,
  inventWorkshopStatement,
  inventToll,
  inventFuel,
  inventParking,
  inventWash,
  inventInsurance,
  inventFuel,
  inventWorkshopStatement,
  inventTax,
  inventShopSlip,
];

/** The same number always gives the same receipt, and the kinds take turns. */
export function inventReceipt(number: number): InventedReceipt {
  const dice = new Dice(`receipt ${number}`);
  const inventor = INVENTORS[number % INVENTORS.length] ?? inventFuel;
  return inventor(dice, daysAfter('2024-01-01', dice.whole(0, 900)));
}

/** That receipt as a photo, in the app's font or one of the installed `families`. Paper is damaged twice. */
export async function inventPhoto(
  number: number,
  families: readonly string[] = [],
): Promise<{ photo: Buffer; label: Label }> {
  const receipt = inventReceipt(number);
  const dice = new Dice(`photo ${number}`);
  let photo = await printSheet(
    receipt,
    dice.pick([PLAIN_TYPEFACE, ...families.map((family) => ({ family }))]),
  );
  if (receipt.medium === 'till' || receipt.medium === 'form') {
    for (const damage of new Set([dice.pick(DAMAGES), dice.pick(DAMAGES)]))
      photo = await damaged(photo, damage, dice);
  }
  return { photo, label: { file: `invented-${number}`, ...receipt.truth } };
}
