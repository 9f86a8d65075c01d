// The address that the app was opened at, if sign-in stood in the way.
let wanted: string | null = null;
let arrived = false;

/** Ignored once someone has been inside, so that the next person does not land on their screen. */
export function rememberWantedAddress(address: string): void {
  if (!arrived) wanted ??= address;
}

export function wantedAddress(): string {
  return wanted ?? '/';
}

export function noteArrival(): void {
  arrived = true;
  wanted = null;
}
