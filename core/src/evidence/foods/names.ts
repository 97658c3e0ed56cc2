import { t } from '@lingui/core/macro';
import { chipName, type Chip } from '../../diary/records/chip';
import { isFodmapGroup } from '../../food/components';
import { currentVoice } from '../../text/i18n';
import type { Catalogue } from './catalogue';

/** The name of a chip, a FODMAP group or a food of the catalogue, as it reads inside a sentence. */
export type NameOf = (foodId: string) => string;

export const needsCatalogue = (foodId: string, chips: readonly Chip[]): boolean =>
  !isFodmapGroup(foodId) && !chips.some(({ id }) => id === foodId);

export const namesIn =
  (chips: readonly Chip[], catalogue?: Pick<Catalogue, 'foodName'> | null): NameOf =>
  (foodId) => {
    const chip = chips.find(({ id }) => id === foodId);
    if (chip) return chipName(chip);
    if (!isFodmapGroup(foodId)) return catalogue?.foodName(foodId, currentVoice().language) ?? foodId;
    return {
      fructans: t`fructans`,
      gos: t({ message: 'GOS', comment: 'Galacto-oligosaccharides, the FODMAPs of beans' }),
      fructose: t`fructose`,
      sorbitol: t`sorbitol`,
      mannitol: t`mannitol`,
    }[foodId];
  };
