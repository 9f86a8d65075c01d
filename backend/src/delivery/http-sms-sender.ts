import type { ProductionSettings } from '../common/settings.ts';
import type { Sms, SmsSender } from './sms.ts';

const TIMEOUT_MS = 8_000;

/** Posts `{to, text}` as JSON with a bearer token. Any 2xx answer means that the gateway took it. */
export class HttpSmsSender implements SmsSender {
  constructor(private readonly gateway: NonNullable<ProductionSettings['smsGateway']>) {}

  async send({ to, text }: Sms): Promise<void> {
    const response = await fetch(this.gateway.url, {
      method: 'POST',
      headers: { authorization: `Bearer ${this.gateway.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  }
}
