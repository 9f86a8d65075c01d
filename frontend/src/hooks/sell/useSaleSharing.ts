import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { device } from '../../device';
import type { ShareOutcome } from '../../device/sharing.types';
import { toast } from '../../stores/feedback';
import { salePage } from '../../utils/sell/salePage';
import type { SaleSummary } from '../../utils/sell/saleSummary';
import { saleText } from '../../utils/sell/saleText';

type SaleFormat = 'image' | 'text' | 'pdf';

interface SaleSharing {
  /** Goes on the view that becomes the image. */
  pictureRef: RefObject<View | null>;
  preparing: SaleFormat | null;
  share: (format: SaleFormat) => void;
}

export function useSaleSharing(loaded: SaleSummary | undefined): SaleSharing {
  const { t } = useTranslation();
  const pictureRef = useRef<View>(null);
  const [preparing, setPreparing] = useState<SaleFormat | null>(null);

  const send = (summary: SaleSummary, format: SaleFormat): Promise<ShareOutcome> => {
    const { sharing } = device();
    const name = t('sell.share.fileName', { car: summary.name });
    if (format === 'text') return sharing.shareText(saleText(summary, t));
    if (format === 'pdf') return sharing.sharePdf({ name: `${name}.pdf`, html: salePage(summary, t) });
    if (!pictureRef.current) throw new Error('The summary is not on screen.');
    return sharing.sharePicture({ name: `${name}.png`, view: pictureRef.current });
  };

  const share = async (format: SaleFormat): Promise<void> => {
    if (!loaded || preparing) return;
    setPreparing(format);
    try {
      const outcome = await send(loaded, format);
      if (outcome !== 'offered') toast.success(t(`sell.share.${outcome}`));
    } catch {
      toast.error(t('sell.share.failed'));
    }
    setPreparing(null);
  };
  return { pictureRef, preparing, share: (format) => void share(format) };
}
