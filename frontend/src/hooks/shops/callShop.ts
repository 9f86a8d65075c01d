import { device } from '../../device';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';

export function callShop({ phone }: { phone: string }): void {
  device()
    .dialler.dial(phone)
    .catch(() => toast.info(i18n.t('shops.cannotCall', { phone })));
}

export function shareAddress({ address }: { address: string }): void {
  device()
    .sharing.shareText(address)
    .then((outcome) => outcome === 'copied' && toast.success(i18n.t('shops.copied')), toast.failure);
}
