const PERSONAL = [
  /(?<=:\/\/)[^\s/@]+(?=@)/g, // user and password in an address
  /[\w.!#$%&'*+=?^`{|}~-]+@[\w-]+(\.[\w-]+)+/g, // e-mail
  /Expo(nent)?PushToken\[[^\]]*\]/g,
  /(?<![\w/.-])[\w-]{43}(?![\w/-])/g, // session token
  /\+\d[\d -]{7,}\d|\b01\d[ .-]?\d{3,4}[ .-]?\d{4}\b/g, // phone
  /\d{1,3} ?[가-힣][ -]?\d{4}/g, // plate
  /(?<![\d.:])\d{2,3}\.\d{3,}(?![\d.])/g, // latitude or longitude
  /(?<![\w:.-])\d{6}(?![\w:-])/g, // sign-in code
];

const LONGEST_TEXT = 4_000;

/** Our own messages hold nothing personal, but PostgreSQL, SMTP and Expo quote the values that they refuse. */
export function redact(text: string): string {
  return PERSONAL.reduce((kept, pattern) => kept.replace(pattern, '[redacted]'), text.slice(0, LONGEST_TEXT));
}

/** Keeps the name, message, stack and cause. Other properties, such as a query's parameters, are dropped. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(redact(String(error)));
  const options = error.cause === undefined ? undefined : { cause: redactError(error.cause) };
  const kept = new Error(redact(error.message), options);
  kept.name = error.name;
  kept.stack = redact(error.stack ?? '');
  return kept;
}
